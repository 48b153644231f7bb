export { exportWebApp as default } from '../../dev/stack/expoCli';

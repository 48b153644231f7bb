import type { NativeSyntheticEvent } from 'react-native';

declare module 'react-native' {
  // React Native supports this prop, but only its generated types list it.
  interface ViewProps {
    onKeyDown?(event: NativeSyntheticEvent<{ key: string }>): void;
  }
}

import adaptive from '../../../assets/stills/adaptive.jpg';
import breakerOff from '../../../assets/stills/breaker-off.jpg';
import colors from '../../../assets/stills/colors.jpg';
import faceplateA from '../../../assets/stills/faceplate-a.jpg';
import faceplateP from '../../../assets/stills/faceplate-p.jpg';
import fitOutlet from '../../../assets/stills/fit-outlet.jpg';
import powerOn from '../../../assets/stills/power-on.jpg';
import testDead from '../../../assets/stills/test-dead.jpg';
import type { VideoUrl } from './article';

export const VIDEO_STILLS: Record<VideoUrl, number> = {
  '/videos/adaptive.mp4': adaptive,
  '/videos/breaker-off.mp4': breakerOff,
  '/videos/colors.mp4': colors,
  '/videos/faceplate-a.mp4': faceplateA,
  '/videos/faceplate-p.mp4': faceplateP,
  '/videos/fit-outlet.mp4': fitOutlet,
  '/videos/power-on.mp4': powerOn,
  '/videos/test-dead.mp4': testDead,
};

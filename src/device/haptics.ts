import type {Haptics} from '../services/system';
import NativeHaptics from './specs/NativeHaptics';

export const haptics: Haptics = {
  play: kind => NativeHaptics.play(kind),
};

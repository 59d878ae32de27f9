import type {Clipboard} from '../services/system';
import NativeExpiringClipboard from './specs/NativeExpiringClipboard';

export const clipboard: Clipboard = {
  copyText: (text, expiresAtMs) => NativeExpiringClipboard.copyText(text, expiresAtMs),
};

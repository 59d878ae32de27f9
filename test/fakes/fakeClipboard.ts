import type {Clipboard, Clock} from '../../src/services/system';

export type ClipboardEntry = {text: string; expiresAtMs: number};

export type FakeClipboard = Clipboard & {
  getLastEntry: () => ClipboardEntry | null;
  /** Returns what another app would paste now. */
  pasteText: () => string;
};

export function createFakeClipboard(clock: Clock): FakeClipboard {
  let entry: ClipboardEntry | null = null;
  return {
    copyText(text, expiresAtMs) {
      entry = {text, expiresAtMs};
      return Promise.resolve();
    },
    getLastEntry: () => entry,
    pasteText: () => (entry && clock.getTimeMs() < entry.expiresAtMs ? entry.text : ''),
  };
}

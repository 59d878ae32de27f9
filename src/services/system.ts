export type Unsubscribe = () => void;

export type Platform = 'ios' | 'android';

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  getTimeMs: () => number;
};

/** Android never reports `inactive`. */
export type AppStatus = 'active' | 'inactive' | 'background';

export type AppState = {
  getStatus: () => AppStatus;
  subscribe: (listener: (status: AppStatus) => void) => Unsubscribe;
};

export type Clipboard = {
  /** Writes a local-only entry that is removed at `expiresAtMs` (Unix epoch). */
  copyText: (text: string, expiresAtMs: number) => Promise<void>;
};

export type IncomingLinks = {
  /** Reports the URI that launched the app, if any, and each later one. */
  subscribe: (listener: (uri: string) => void) => Unsubscribe;
};

export type HapticKind = 'success' | 'warning' | 'selection';

export type Haptics = {
  play: (kind: HapticKind) => void;
};

import type {Clock} from '../services/system';
import {getDraftIdentity, isDraftOfKind, type Draft, type DraftOfKind} from './draft';
import {setState, type State} from './state';

const DRAFT_TIMEOUT_MS = 5 * 60 * 1000;

export type DraftStore = {
  getDraft: () => Draft | null;
  getDraftOfKind: <Kind extends Draft['kind']>(kind: Kind) => DraftOfKind<Kind> | null;
  setDraft: (draft: Draft | null) => void;
  /** For the end of asynchronous work: does nothing if the user has left or changed `expected`. */
  replaceDraft: (expected: Draft, next: Draft) => boolean;
  /** Closes the draft of a finished save, also if the user edited it during the commit. */
  closeSavedDraft: (saved: Draft) => void;
  handleLock: () => void;
  handleUnlock: () => void;
};

/** Holds the one draft, and discards it once the app has been locked for `DRAFT_TIMEOUT_MS`. */
export function createDraftStore(state: State, clock: Clock): DraftStore {
  let timeout: {startTimeMs: number; timer: ReturnType<typeof setTimeout>} | null = null;

  function stopTimeout(): void {
    if (timeout) {
      clearTimeout(timeout.timer);
      timeout = null;
    }
  }

  function startTimeout(): void {
    timeout = {
      startTimeMs: clock.getTimeMs(),
      timer: setTimeout(() => setDraft(null), DRAFT_TIMEOUT_MS),
    };
  }

  function setDraft(draft: Draft | null): void {
    stopTimeout();
    setState(state, {draft});
    if (draft !== null && state.vaultStatus !== 'open') {
      startTimeout();
    }
  }

  /** Timers do not run in a suspended app, so the clock is checked as well. */
  function discardExpiredDraft(): void {
    if (timeout && Math.abs(clock.getTimeMs() - timeout.startTimeMs) >= DRAFT_TIMEOUT_MS) {
      setDraft(null);
    }
  }

  function getDraft(): Draft | null {
    discardExpiredDraft();
    return state.draft;
  }

  return {
    getDraft,
    setDraft,
    getDraftOfKind(kind) {
      const draft = getDraft();
      return isDraftOfKind(draft, kind) ? draft : null;
    },
    replaceDraft(expected, next) {
      const isCurrent = getDraft() === expected;
      if (isCurrent) {
        setDraft(next);
      }
      return isCurrent;
    },
    closeSavedDraft(saved) {
      if (state.draft !== null && getDraftIdentity(state.draft) === getDraftIdentity(saved)) {
        setDraft(null);
      }
    },
    handleLock() {
      if (state.draft !== null && timeout === null) {
        startTimeout();
      }
    },
    handleUnlock() {
      discardExpiredDraft();
      stopTimeout();
    },
  };
}

import type {Services} from '../services/services';
import type {AppStatus} from '../services/system';

/** How long a prompt's result may wait for the app to become active again. */
export const PROMPT_RESULT_TIMEOUT_MS = 5000;

type LockListener = {
  /** The secrets must be dropped now. Also called when they already are. */
  onLock: () => void;
  /** The unlock prompt should open by itself. Called once per lock, while active. */
  onUnlockDue: () => void;
};

type OpenPrompt = {
  /** True for Android authentication, whose credential screen reports `background`. */
  allowsBackground: boolean;
  hasSeenBackground: boolean;
};

export type LockController = {
  start: () => void;
  /**
   * Runs `operation`, which shows the authentication prompt, and resolves once the app is active.
   * Resolves with `null` if the app locked meanwhile, which voids the result.
   */
  runAuthentication: <Result>(
    operation: () => Promise<Result>,
    isAuthenticated: (result: Result) => boolean,
  ) => Promise<Result | null>;
  /** Runs `operation`, which shows a permission dialog, without locking on `inactive`. */
  runPermissionRequest: <Result>(operation: () => Promise<Result>) => Promise<Result>;
};

/** Decides from app state events when to lock and when to prompt. It holds no secret. */
export function createLockController(
  {appState, clock, platform}: Pick<Services, 'appState' | 'clock' | 'platform'>,
  {onLock, onUnlockDue}: LockListener,
): LockController {
  const openPrompts = new Set<OpenPrompt>();
  let lockCount = 0;
  let isUnlockDue = true;
  let isLocked = true;

  function lock(options: {promptsOnReturn: boolean}): void {
    lockCount += 1;
    isLocked = true;
    isUnlockDue ||= options.promptsOnReturn;
    // A prompt from before this lock must not excuse later events.
    openPrompts.clear();
    onLock();
  }

  function promptIfDue(): void {
    if (isUnlockDue && appState.getStatus() === 'active') {
      isUnlockDue = false;
      onUnlockDue();
    }
  }

  function handleStatus(status: AppStatus): void {
    if (status === 'inactive' && openPrompts.size === 0) {
      // After a cancel, only the button or a return from the background prompts again.
      lock({promptsOnReturn: !isLocked});
    } else if (status === 'background') {
      const prompt = [...openPrompts].find(({allowsBackground}) => allowsBackground);
      if (prompt) {
        prompt.hasSeenBackground = true;
      } else {
        lock({promptsOnReturn: true});
      }
    }
    promptIfDue();
  }

  function waitUntilActive(): Promise<void> {
    return new Promise(resolve => {
      if (appState.getStatus() === 'active') {
        resolve();
        return;
      }
      const unsubscribe = appState.subscribe(status => {
        if (status === 'active') {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  return {
    start() {
      appState.subscribe(handleStatus);
      promptIfDue();
    },

    async runAuthentication(operation, isAuthenticated) {
      const prompt = {allowsBackground: platform === 'android', hasSeenBackground: false};
      const lockCountAtStart = lockCount;
      openPrompts.add(prompt);
      try {
        const result = await operation();
        const resultTimeMs = clock.getTimeMs();
        // Only a successful authentication excuses time that an unlocked app spent in the background.
        if (!isLocked && prompt.hasSeenBackground && !isAuthenticated(result)) {
          lock({promptsOnReturn: false});
        }
        await waitUntilActive();
        if (lockCount !== lockCountAtStart) {
          return null;
        }
        // The user left the app as the prompt closed; whoever returns must authenticate again.
        if (Math.abs(clock.getTimeMs() - resultTimeMs) > PROMPT_RESULT_TIMEOUT_MS) {
          lock({promptsOnReturn: true});
          promptIfDue();
          return null;
        }
        if (isAuthenticated(result)) {
          isLocked = false;
        }
        return result;
      } finally {
        openPrompts.delete(prompt);
      }
    },

    async runPermissionRequest(operation) {
      const prompt = {allowsBackground: false, hasSeenBackground: false};
      openPrompts.add(prompt);
      try {
        const result = await operation();
        await waitUntilActive();
        return result;
      } finally {
        openPrompts.delete(prompt);
      }
    },
  };
}

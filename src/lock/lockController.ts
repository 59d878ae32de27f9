import type {Services} from '../services/services';
import type {AppStatus} from '../services/system';

/** How long a prompt's result may wait for the app to become active again. */
const PROMPT_RESULT_TIMEOUT_MS = 5000;

type LockDelegate = {
  isUnlocked: () => boolean;
  /** The secrets must be dropped now. Also called when they already are. */
  onLock: () => void;
  /** The unlock prompt should open by itself. Called once per lock, while active. */
  onPromptDue: () => void;
};

/** A system prompt that the app opened, from its start until the app is active again. */
type OpenPrompt = {
  /** True while an Android authentication runs: its credential screen reports `background`. */
  allowsBackground: boolean;
  hasSeenBackground: boolean;
  /** Ends the wait for `active`. */
  stopWaiting?: () => void;
};

export type LockController = {
  start: () => void;
  /** Increases with each lock, which invalidates work that began before it. */
  getLockCount: () => number;
  /**
   * Runs `operation`, which shows the authentication prompt, and resolves once the app is active.
   * Resolves with `null` if the app is not active at the start, or locks before the end.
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
  {isUnlocked, onLock, onPromptDue}: LockDelegate,
): LockController {
  const openPrompts = new Set<OpenPrompt>();
  let lockCount = 0;
  let isPromptDue = true;

  const isActive = () => appState.getStatus() === 'active';

  function lock(options: {promptsOnReturn: boolean}): void {
    lockCount += 1;
    isPromptDue ||= options.promptsOnReturn;
    // A prompt from before this lock must not exempt later events.
    openPrompts.forEach(prompt => prompt.stopWaiting?.());
    openPrompts.clear();
    onLock();
  }

  function promptIfDue(): void {
    if (isPromptDue && isActive()) {
      isPromptDue = false;
      onPromptDue();
    }
  }

  function handleStatus(status: AppStatus): void {
    if (status === 'active') {
      openPrompts.forEach(prompt => prompt.stopWaiting?.());
      promptIfDue();
    } else if (status === 'background') {
      const prompt = [...openPrompts].find(({allowsBackground}) => allowsBackground);
      if (prompt) {
        prompt.hasSeenBackground = true;
      } else {
        lock({promptsOnReturn: true});
      }
    } else if (openPrompts.size === 0) {
      // After a cancel, only the button or a return from the background prompts again.
      lock({promptsOnReturn: isUnlocked()});
    }
  }

  /** A prompt's result precedes `active`. Also resolves when a lock closes `prompt`. */
  async function waitUntilActive(prompt: OpenPrompt): Promise<void> {
    if (!isActive() && openPrompts.has(prompt)) {
      await new Promise<void>(resolve => (prompt.stopWaiting = resolve));
    }
  }

  return {
    start() {
      appState.subscribe(handleStatus);
      promptIfDue();
    },

    getLockCount: () => lockCount,

    async runAuthentication(operation, isAuthenticated) {
      if (!isActive()) {
        return null;
      }
      const prompt = {allowsBackground: platform === 'android', hasSeenBackground: false};
      openPrompts.add(prompt);
      try {
        const result = await operation();
        const resultTimeMs = clock.getTimeMs();
        prompt.allowsBackground = false;
        // Only a successful authentication exempts an unlocked app's time in the background.
        if (prompt.hasSeenBackground && isUnlocked() && !isAuthenticated(result)) {
          lock({promptsOnReturn: false});
        }

        await waitUntilActive(prompt);
        // The user left the app as the prompt closed; whoever returns must authenticate again.
        const isExpired = Math.abs(clock.getTimeMs() - resultTimeMs) > PROMPT_RESULT_TIMEOUT_MS;
        if (isExpired && openPrompts.has(prompt)) {
          lock({promptsOnReturn: true});
          promptIfDue();
        }
        return openPrompts.has(prompt) ? result : null;
      } finally {
        openPrompts.delete(prompt);
      }
    },

    async runPermissionRequest(operation) {
      const prompt = {allowsBackground: false, hasSeenBackground: false};
      openPrompts.add(prompt);
      try {
        const result = await operation();
        await waitUntilActive(prompt);
        return result;
      } finally {
        openPrompts.delete(prompt);
      }
    },
  };
}

import type {FakeAppState} from './fakeAppState';

/** With `wait`, the prompt stays open until `answerPrompt`. */
export type AuthenticationOutcome = 'biometry' | 'passcode' | 'cancel' | 'wait';

/** The user at the system's authentication prompt. */
export function createFakeAuthenticator(
  appState: FakeAppState,
  initialOutcome: AuthenticationOutcome,
) {
  let outcome = initialOutcome;
  let promptCount = 0;
  let resolvePrompt: ((isAuthenticated: boolean) => void) | null = null;

  function waitForAnswer(): Promise<boolean> {
    return outcome === 'wait'
      ? new Promise(resolve => (resolvePrompt = resolve))
      : Promise.resolve(outcome !== 'cancel');
  }

  return {
    authenticate(): Promise<boolean> {
      promptCount += 1;
      const dialog = outcome === 'biometry' ? 'biometric_prompt' : 'credential_screen';
      return appState.showDialog(dialog, waitForAnswer);
    },
    setOutcome(newOutcome: AuthenticationOutcome): void {
      outcome = newOutcome;
    },
    answerPrompt: (isAuthenticated: boolean) => resolvePrompt?.(isAuthenticated),
    getPromptCount: () => promptCount,
  };
}

import type {AppState, AppStatus} from '../../services/system';
import NativePrivacyCover from '../specs/NativePrivacyCoverIOS';

/**
 * JavaScript, not native code, hides the cover: if this thread was busy or suspended when the app
 * left `active`, the views under the cover still show codes until it has rendered the lock screen.
 */
export function hidePrivacyCoverWhenActive(appState: AppState): void {
  let frameRequestId = 0;

  function handleStatus(status: AppStatus): void {
    cancelAnimationFrame(frameRequestId);
    if (status === 'active') {
      // React commits the pending render by the first frame, and its views are mounted by the second.
      frameRequestId = requestAnimationFrame(() => {
        frameRequestId = requestAnimationFrame(() => NativePrivacyCover.hide());
      });
    }
  }

  appState.subscribe(handleStatus);
  handleStatus(appState.getStatus());
}

import {AppState as NativeAppState} from 'react-native';
import type {AppState, AppStatus} from '../services/system';

/** Any other state (`unknown`, or none before the first event) counts as `background`, which locks. */
function toAppStatus(state: string | null | undefined): AppStatus {
  return state === 'active' || state === 'inactive' ? state : 'background';
}

export const appState: AppState = {
  getStatus: () => toAppStatus(NativeAppState.currentState),

  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', state =>
      listener(toAppStatus(state)),
    );
    return () => subscription.remove();
  },
};

import {useState} from 'react';
import type {SaveResult} from '../../store/saveNewAccounts';
import {useBusyAction} from '../../ui/useBusyAction';

/** Tracks a save button's action. `action` returns `null` if it did not attempt to save. */
export function useSave(action: () => Promise<SaveResult> | null) {
  const [hasFailed, setHasFailed] = useState(false);
  const [isSaving, save] = useBusyAction(async () => {
    setHasFailed(false);
    setHasFailed((await action()) === 'failed');
  });
  return {isSaving, hasFailed, save};
}

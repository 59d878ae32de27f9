import {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {Account} from '../../accounts/account';
import {useStore, useStoreState} from '../../store/hooks';
import type {RowAction} from './AccountRow';

const HIGHLIGHT_DURATION_MS = 2000;

export type OpenSheet = {content: 'menu' | 'delete'; account: Account};

/** Carries out what a row or its menu asks for, and tracks the open sheet and the highlight. */
export function useRowActions() {
  const {list, forms, state, services} = useStore();
  const addedAccountId = useStoreState(current => current.addedAccountId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  // An object, so that copying the same row again restarts the timeout.
  const [lastCopy, setLastCopy] = useState<{accountId: string} | null>(null);

  useEffect(() => {
    if (lastCopy === null && addedAccountId === null) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setLastCopy(null);
      list.clearAddedAccount();
    }, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lastCopy, addedAccountId, list]);

  const handleAction = useCallback(
    (action: RowAction, account: Account) => {
      const findIndex = () => state.accounts.findIndex(({id}) => id === account.id);

      async function copyCode(): Promise<void> {
        setLastCopy((await list.copyCode(account)) ? {accountId: account.id} : null);
      }

      async function moveBy(rowCount: number): Promise<void> {
        if (await list.moveAccount(account.id, findIndex() + rowCount)) {
          const position = `Position ${findIndex() + 1} of ${state.accounts.length}`;
          AccessibilityInfo.announceForAccessibility(position);
        }
      }

      const handlers: Record<RowAction, () => unknown> = {
        copy: copyCode,
        edit: () => forms.openEdit(account),
        togglePin: () => list.setPinned(account.id, !account.pinned),
        moveUp: () => moveBy(-1),
        moveDown: () => moveBy(1),
        delete: () => setSheet({content: 'delete', account}),
        openMenu: () => {
          services.haptics.play('selection');
          setSheet({content: 'menu', account});
        },
        startDrag: () => services.haptics.play('selection'),
      };
      setSheet(null);
      handlers[action]();
    },
    [list, forms, state, services],
  );

  return {
    handleAction,
    sheet,
    closeSheet: () => setSheet(null),
    highlightedAccountId: lastCopy?.accountId ?? addedAccountId,
  };
}

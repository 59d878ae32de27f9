import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import type {FlatList} from 'react-native';
import ReorderableList, {type ReorderableListReorderEvent} from 'react-native-reorderable-list';
import type {Account} from '../../accounts/account';
import {moveAccount} from '../../accounts/ordering';
import {useStore, useStoreState} from '../../store/hooks';
import {useTheme} from '../../ui/theme';
import {AccountRow, type RowAction} from './AccountRow';
import {getRowLayouts} from './rowLayout';

/** One viewport of rows at unlock; then one more above and one below it. */
const INITIAL_ROW_COUNT = 7;
const WINDOW_SIZE = 3;
const DRAG_STYLE = {opacity: 0.92};

type Props = {
  accounts: Account[];
  canReorder: boolean;
  highlightedAccountId: string | null;
  /** The list returns to its top when this changes. */
  query: string;
  onAction: (action: RowAction, account: Account) => void;
};

const getAccountKey = (account: Account) => account.id;

export function AccountRows(props: Props) {
  const {canReorder, highlightedAccountId, query, onAction} = props;
  const {list} = useStore();
  const theme = useTheme();
  const listRef = useRef<FlatList<Account>>(null);
  // A dropped row must stay where it is while its commit runs.
  const [droppedOrder, setDroppedOrder] = useState<Account[] | null>(null);
  const accounts = droppedOrder ?? props.accounts;
  const layouts = useMemo(() => getRowLayouts(accounts, theme), [accounts, theme]);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  // The offset is only reachable once the native list has grown to hold the new row.
  const addedAccountId = useStoreState(state => state.addedAccountId);
  const scrollToAddedAccount = useCallback(() => {
    const index = accounts.findIndex(account => account.id === addedAccountId);
    if (index !== -1) {
      listRef.current?.scrollToIndex({index, viewPosition: 0.5, animated: false});
    }
  }, [accounts, addedAccountId]);
  useEffect(scrollToAddedAccount, [scrollToAddedAccount]);

  async function handleReorder({from, to}: ReorderableListReorderEvent): Promise<void> {
    const account = accounts[from];
    if (account) {
      setDroppedOrder(moveAccount(accounts, account.id, to));
      await list.moveAccount(account.id, to);
      setDroppedOrder(null);
    }
  }

  const renderRow = useCallback(
    ({item}: {item: Account}) => (
      <AccountRow
        account={item}
        isHighlighted={item.id === highlightedAccountId}
        canReorder={canReorder}
        onAction={onAction}
      />
    ),
    [highlightedAccountId, canReorder, onAction],
  );

  return (
    <ReorderableList
      ref={listRef}
      testID="account-list"
      data={accounts}
      keyExtractor={getAccountKey}
      renderItem={renderRow}
      getItemLayout={(_, index) => layouts[index] ?? {index, offset: 0, length: 0}}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      cellAnimations={DRAG_STYLE}
      onReorder={event => void handleReorder(event)}
      onContentSizeChange={scrollToAddedAccount}
      onScrollBeginDrag={list.clearAddedAccount}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {searchAccounts} from '../../accounts/search';
import {useStoreState} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Screen, ScreenBody} from '../../ui/Screen';
import {Separator} from '../../ui/Section';
import {Sheet} from '../../ui/Sheet';
import {StatusView} from '../../ui/StatusView';
import type {ScreenProps} from '../routes';
import {DeleteConfirmation} from '../shared/DeleteConfirmation';
import {AccountMenu} from './AccountMenu';
import {AccountRows} from './AccountRows';
import {EmptyList} from './EmptyList';
import {ListHeader} from './ListHeader';
import {ListReminder} from './ListReminder';
import {SearchBar} from './SearchBar';
import {useRowActions} from './useRowActions';

export function AccountListScreen({navigation}: ScreenProps<'AccountList'>) {
  const accounts = useStoreState(state => state.accounts);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchAccounts(accounts, query), [accounts, query]);
  const {handleAction, sheet, closeSheet, highlightedAccountId} = useRowActions();
  const openAddAccount = () => navigation.navigate('AddAccount');

  // A search would hide an account that is added or renamed on the next screen.
  useEffect(() => navigation.addListener('blur', () => setQuery('')), [navigation]);

  const searchableList = (
    <>
      <View style={styles.rows}>
        {matches.length > 0 ? (
          <AccountRows
            accounts={matches}
            query={query}
            canReorder={matches === accounts && accounts.length > 1}
            highlightedAccountId={highlightedAccountId}
            onAction={handleAction}
          />
        ) : (
          <ScreenBody>
            <StatusView
              icon={SearchX}
              tone="neutral"
              title="No results"
              message={`No account matches “${query.trim()}”.`}
            >
              <Button title="Show all accounts" variant="plain" onPress={() => setQuery('')} />
            </StatusView>
          </ScreenBody>
        )}
      </View>
      <Separator />
      {query === '' && <ListReminder />}
      <SearchBar query={query} onChangeQuery={setQuery} onAdd={openAddAccount} />
    </>
  );

  return (
    <Screen>
      <ListHeader
        onOpenWatch={() => navigation.navigate('Watch')}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
      {accounts.length > 0 ? searchableList : <EmptyList onAdd={openAddAccount} />}
      {sheet && (
        <Sheet onClose={closeSheet}>
          {sheet.content === 'menu' ? (
            <AccountMenu account={sheet.account} onAction={handleAction} />
          ) : (
            <DeleteConfirmation account={sheet.account} onClose={closeSheet} />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({rows: {flex: 1}});

import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash-2';
import {StyleSheet, View} from 'react-native';
import type {Account} from '../../accounts/account';
import {AccountIdentity} from '../../ui/AccountIdentity';
import {ListItem} from '../../ui/ListItem';
import {Section} from '../../ui/Section';
import {CARD_PADDING} from '../../ui/theme';
import type {RowAction} from './AccountRow';

type Props = {account: Account; onAction: (action: RowAction, account: Account) => void};

export function AccountMenu({account, onAction}: Props) {
  const getItemProps = (action: RowAction) => ({
    hasChevron: false,
    onPress: () => onAction(action, account),
  });
  return (
    <>
      <View accessible style={styles.identity}>
        <AccountIdentity issuer={account.issuer} label={account.label} showsFullNames />
      </View>
      <Section>
        <ListItem title="Edit" icon={Pencil} {...getItemProps('edit')} />
        <ListItem
          title={account.pinned ? 'Unpin' : 'Pin'}
          icon={account.pinned ? PinOff : Pin}
          {...getItemProps('togglePin')}
        />
        <ListItem title="Delete" icon={Trash} tone="danger" {...getItemProps('delete')} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', paddingHorizontal: CARD_PADDING, paddingBottom: 8},
});

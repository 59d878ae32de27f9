import type {Account} from '../../accounts/account';
import {useStore} from '../../store/hooks';
import {formatAccountName} from '../../ui/accountText';
import {Confirmation} from '../../ui/Confirmation';

type Props = {account: Pick<Account, 'id' | 'issuer' | 'label'>; onClose: () => void};

export function DeleteConfirmation({account, onClose}: Props) {
  const {list, services} = useStore();
  const devices = services.watchLink ? 'this phone and your watch' : 'this phone';
  return (
    <Confirmation
      title="Delete this account?"
      message={`${formatAccountName(account)} will be removed from ${devices}. Deleting it does not turn off two-factor sign-in, so turn that off first or you may be locked out.`}
      confirm={{title: 'Delete', onPress: () => list.deleteAccount(account.id).then(onClose)}}
      cancel={{title: 'Cancel', onPress: onClose}}
    />
  );
}

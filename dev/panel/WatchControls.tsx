import {useSyncExternalStore} from 'react';
import type {AccountFields} from '../../src/accounts/account';
import {generateCode, getRemainingSeconds} from '../../src/otp/totp';
import {formatCode, getDisplayNames} from '../../src/ui/accountText';
import type {FakeDevice} from '../../test/fakes/fakeDevice';
import {Select, Toggle, useRefresh} from './controls';

/** The stand-in does not virtualize its list. */
const MAX_ROW_COUNT = 20;

const MESSAGES = {
  empty: 'Add accounts on your phone',
  finish_setup: 'Finish setup on your phone',
  no_passcode: 'Set a watch passcode',
  unreadable: 'Storage unreadable',
  update_needed: 'Update needed',
};

function WatchRow({account}: {account: AccountFields}) {
  const unixSeconds = Math.floor(useRefresh() / 1000);
  const {title, subtitle} = getDisplayNames(account);
  return (
    <div className="watch-row">
      <div>
        <strong>{title}</strong> <span>{subtitle}</span>
      </div>
      <div className="code">{formatCode(generateCode(account, unixSeconds))}</div>
      <progress max={account.period} value={getRemainingSeconds(account.period, unixSeconds)} />
    </div>
  );
}

export function WatchControls({device: {watch, watchLink}}: {device: FakeDevice}) {
  const display = useSyncExternalStore(watch.subscribe, watch.getDisplay);
  const accounts = display.kind === 'accounts' ? display.accounts : [];
  return (
    <section aria-label="Watch">
      <h2>Watch (stand-in)</h2>
      <p>Not the native app. It shows what it decrypted: {accounts.length} accounts.</p>
      <div className="watch-face">
        {display.kind !== 'accounts' && <p>{MESSAGES[display.kind]}</p>}
        {accounts.slice(0, MAX_ROW_COUNT).map(account => (
          <WatchRow key={account.id} account={account} />
        ))}
      </div>
      <Toggle label="Paired" onChange={watchLink.setPaired} />
      <Toggle label="App installed" onChange={watchLink.setAppInstalled} />
      <Toggle label="In range" onChange={watchLink.setInRange} />
      <Toggle label="Watch passcode" onChange={watch.setHasPasscode} />
      <Select
        label="Link fault"
        values={['none', 'too_large', 'send_failed'] as const}
        onChange={failure => watchLink.setContextFailure(failure === 'none' ? null : failure)}
      />
      <div className="buttons">
        <button onClick={watchLink.openWatchApp}>Open watch app</button>
        <button onClick={watch.reset}>Reset watch</button>
      </div>
    </section>
  );
}

import type {FakeDevice} from '../../test/fakes/fakeDevice';
import type {KeystoreFault} from '../../test/fakes/fakeKeystore';
import {seedVault} from '../../test/fakes/seedVault';
import {damageSnapshot, upgradeSnapshot} from '../../test/fakes/tamperWithVault';
import {relaunchApp} from '../previewOptions';
import {SAMPLE_LISTS} from '../sampleAccounts';
import {Select} from './controls';

const FAULTS: Record<string, KeystoreFault | null> = {
  none: null,
  'reads fail': step => step.operation === 'readItem',
  'writes fail': step => step.operation === 'writeItem',
};

export function KeystoreControls({device}: {device: FakeDevice}) {
  const {keystore, storage, services, appState} = device;

  /** The passcode is changed in the system settings, with the app in the background. */
  function visitSettings(changePasscode: () => void): void {
    appState.leaveApp();
    changePasscode();
    appState.setStatus('active');
  }

  function eraseEverything(): void {
    sessionStorage.clear();
    relaunchApp();
  }

  return (
    <section>
      <h2>Keystore</h2>
      <p>Replace the accounts with samples:</p>
      <div className="buttons">
        {Object.entries(SAMPLE_LISTS).map(([name, createAccounts]) => (
          <button
            key={name}
            onClick={() =>
              void seedVault(storage, services.platform, createAccounts()).then(relaunchApp)
            }
          >
            {name}
          </button>
        ))}
      </div>
      <Select
        label="Fault"
        values={Object.keys(FAULTS)}
        onChange={name => keystore.setFault(FAULTS[name] ?? null)}
      />
      <div className="buttons">
        <button onClick={() => visitSettings(keystore.removePasscode)}>Remove passcode</button>
        <button onClick={() => visitSettings(keystore.setPasscode)}>Set passcode</button>
        <button onClick={() => void damageSnapshot(storage).then(relaunchApp)}>Damage vault</button>
        <button onClick={() => void upgradeSnapshot(storage).then(relaunchApp)}>Newer vault</button>
        <button onClick={eraseEverything}>Erase everything</button>
      </div>
    </section>
  );
}

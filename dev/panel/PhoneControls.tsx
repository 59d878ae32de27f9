import type {FakeDevice} from '../../test/fakes/fakeDevice';
import {
  getOption,
  OPTION_VALUES,
  relaunchApp,
  storeOption,
  type OptionName,
} from '../previewOptions';
import {setSlowWorkRunning} from '../slowWork';
import {Select, Toggle, useRefresh} from './controls';

function RelaunchingSelect({label, name}: {label: string; name: OptionName}) {
  return (
    <Select
      label={label}
      values={OPTION_VALUES[name]}
      initialValue={getOption(name)}
      onChange={value => {
        storeOption(name, value);
        relaunchApp();
      }}
    />
  );
}

function setAppearance(appearance: string): void {
  parent.document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
}

export function PhoneControls({device}: {device: FakeDevice}) {
  const {appState, authenticator, clipboard, services} = device;
  useRefresh();
  return (
    <section>
      <h2>Phone</h2>
      <RelaunchingSelect label="Platform" name="platform" />
      <RelaunchingSelect label="Size" name="size" />
      <RelaunchingSelect label="Text scale" name="textScale" />
      <Select label="Appearance" values={['system', 'light', 'dark']} onChange={setAppearance} />
      <Select
        label="Authentication"
        values={OPTION_VALUES.authentication}
        initialValue={getOption('authentication')}
        onChange={outcome => {
          storeOption('authentication', outcome);
          authenticator.setOutcome(outcome);
          authenticator.answerPrompt(outcome !== 'cancel');
        }}
      />
      <Toggle label="Run decoding and key derivation" onChange={setSlowWorkRunning} />
      <p>App state: {appState.getStatus()}</p>
      <div className="buttons">
        <button onClick={() => appState.setStatus('active')}>Active</button>
        {services.platform === 'ios' && (
          <button onClick={() => appState.setStatus('inactive')}>App switcher</button>
        )}
        <button onClick={() => appState.leaveApp()}>Background</button>
      </div>
      <p>
        Clipboard: <output aria-label="Clipboard">{clipboard.pasteText() || 'empty'}</output>
      </p>
    </section>
  );
}

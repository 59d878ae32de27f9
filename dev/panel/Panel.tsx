import type {FakeDevice} from '../../test/fakes/fakeDevice';
import {CameraControls} from './CameraControls';
import {KeystoreControls} from './KeystoreControls';
import {PhoneControls} from './PhoneControls';
import {WatchControls} from './WatchControls';

export function Panel({device}: {device: FakeDevice}) {
  return (
    <>
      <div className="column">
        {device.services.watchLink && <WatchControls device={device} />}
        <KeystoreControls device={device} />
      </div>
      <div className="column">
        <PhoneControls device={device} />
        <CameraControls device={device} />
      </div>
    </>
  );
}

import {useState} from 'react';
import type {CameraConditions} from '../../test/fakes/fakeCamera';
import type {FakeDevice} from '../../test/fakes/fakeDevice';
import {showCameraImage} from '../CameraPicture';
import {decodeImage} from '../decodeImage';
import {getGoogleExportCode, GOOGLE_EXPORT_CODE_COUNT} from '../sampleAccounts';
import {loadSampleFile, SAMPLE_IMAGES} from '../sampleFiles';
import {Select} from './controls';

const SAMPLE_LINK = 'otpauth://totp/GitLab:amy-dev?secret=JBSWY3DPEHPK3PXP&issuer=GitLab';

const CONDITIONS: Record<string, Partial<CameraConditions>> = {
  allowed: {permission: 'granted', isAvailable: true},
  'not asked yet': {permission: 'undetermined', isAvailable: true},
  denied: {permission: 'denied', isAvailable: true},
  missing: {permission: 'granted', isAvailable: false},
};

export function CameraControls({device}: {device: FakeDevice}) {
  const {camera} = device;
  const [link, setLink] = useState(SAMPLE_LINK);

  async function showImage(image: Blob): Promise<void> {
    showCameraImage(image);
    (await decodeImage(image)).forEach(camera.showCode);
  }

  return (
    <section>
      <h2>Camera and links</h2>
      <Select
        label="Camera"
        values={Object.keys(CONDITIONS)}
        onChange={name => camera.setConditions(CONDITIONS[name] ?? {})}
      />
      <p>With Scan QR open, show the camera an image:</p>
      <div className="buttons">
        {SAMPLE_IMAGES.map(sample => (
          <button key={sample.name} onClick={() => void loadSampleFile(sample).then(showImage)}>
            {sample.name.replace(/\.\w+$/, '')}
          </button>
        ))}
      </div>
      <input
        type="file"
        accept="image/*"
        aria-label="Camera image"
        onChange={event => Array.from(event.target.files ?? [], showImage)}
      />
      <p>Or one code of an 80-account Google export:</p>
      <div className="buttons">
        {Array.from({length: GOOGLE_EXPORT_CODE_COUNT}, (_, index) => (
          <button
            key={index}
            aria-label={`Google code ${index + 1}`}
            onClick={() => camera.showCode(getGoogleExportCode(index))}
          >
            {index + 1}
          </button>
        ))}
      </div>
      <div className="buttons">
        <input aria-label="Link" value={link} onChange={event => setLink(event.target.value)} />
        <button onClick={() => device.openLink(link)}>Open link</button>
      </div>
    </section>
  );
}

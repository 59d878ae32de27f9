import {createRoot} from 'react-dom/client';
import {Dimensions} from 'react-native';
import {App} from '../src/app/App';
import {createFakeDevice} from '../test/fakes/fakeDevice';
import {CameraPicture} from './CameraPicture';
import {createPickerUser} from './createPickerUser';
import {Panel} from './panel/Panel';
import {getOption} from './previewOptions';
import {waitWhilePaused} from './slowWork';
import {createTabStorage} from './tabStorage';

function getElement(owner: Document, id: string): HTMLElement {
  const element = owner.getElementById(id);
  if (element === null) {
    throw new Error(`No element has the id "${id}"; open index.html, not phone.html`);
  }
  return element;
}

// The app runs in an iframe, so that its window has a phone's size. The panel is in the parent.
getElement(parent.document, 'phone').className = getOption('size');

// Browsers have no system text size, so react-native-web always reports 1.
const getDimensions = Dimensions.get.bind(Dimensions);
Dimensions.get = name => ({...getDimensions(name), fontScale: Number(getOption('textScale'))});

const platform = getOption('platform');
const device = createFakeDevice({
  platform,
  storage: createTabStorage(`${platform}/`),
  authenticationOutcome: getOption('authentication'),
  CameraPicture,
});
device.pickers.setUser(createPickerUser(getElement(parent.document, 'picker')));
const {deriveKey} = device.services;
device.services.deriveKey = (...args) => waitWhilePaused().then(() => deriveKey(...args));

createRoot(getElement(document, 'root')).render(<App services={device.services} />);
createRoot(getElement(parent.document, 'panel')).render(<Panel device={device} />);

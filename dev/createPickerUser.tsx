import {createRoot} from 'react-dom/client';
import type {PickerUser} from '../test/fakes/fakePickers';
import {decodeImage} from './decodeImage';
import {Picker} from './Picker';
import {SAMPLE_EXPORTS, SAMPLE_IMAGES, type SampleFile} from './sampleFiles';
import {waitWhilePaused} from './slowWork';

/** Lets the person at the preview answer the fake pickers, in a dialog inside `container`. */
export function createPickerUser(container: Element): PickerUser {
  const root = createRoot(container);
  const savedFiles: SampleFile[] = [];

  function showPicker(kind: 'images' | 'file', samples: SampleFile[]): Promise<File[]> {
    return new Promise(resolve => {
      function closePicker(files: File[]): void {
        root.render(null);
        resolve(files);
      }
      root.render(<Picker kind={kind} samples={samples} onClose={closePicker} />);
    });
  }

  return {
    async chooseImages() {
      const files = await showPicker('images', SAMPLE_IMAGES);
      return files.map(file => ({decode: () => waitWhilePaused().then(() => decodeImage(file))}));
    },

    async chooseFile() {
      const [file] = await showPicker('file', [...savedFiles, ...SAMPLE_EXPORTS]);
      return file ? {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())} : null;
    },

    saveFile({name, bytes}) {
      const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      savedFiles.unshift({name, url});
      Object.assign(document.createElement('a'), {href: url, download: name}).click();
      return Promise.resolve('saved');
    },
  };
}

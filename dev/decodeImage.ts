import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// By default the library loads its WebAssembly from a CDN.
prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

/** Resolves with the text of each QR code in `image`. Rejects if it is not an image. */
export async function decodeImage(image: Blob): Promise<string[]> {
  const bitmap = await createImageBitmap(image);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  // Transparent pixels would otherwise read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, bitmap.width, bitmap.height);
  context.drawImage(bitmap, 0, 0);
  const pixels = context.getImageData(0, 0, bitmap.width, bitmap.height);
  const results = await readBarcodes(pixels, {formats: ['QRCode']});
  return results.map(result => result.text);
}

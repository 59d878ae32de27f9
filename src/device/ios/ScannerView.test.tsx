import {render, screen} from '@testing-library/react-native';
import {useObjectOutput} from 'react-native-vision-camera';
import {ScannerView} from './ScannerView';

jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/isScannedObject'),
  Camera: 'Camera',
  useObjectOutput: jest.fn(),
}));

function renderScanner({isTorchOn = false, hasTorch = true, setZoom = async () => {}} = {}) {
  const callbacks = {onScan: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn()};
  render(<ScannerView isTorchOn={isTorchOn} {...callbacks} />, {
    createNodeMock: () => ({controller: {device: {hasTorch}, setZoom}}),
  });
  return {
    ...callbacks,
    cameraProps: screen.root.props,
    outputOptions: useObjectOutput.mock.lastCall[0],
  };
}

test('detects only QR codes', () => {
  expect(renderScanner().outputOptions.types).toEqual(['qr']);
});

test('reports the text of each code in a frame and skips binary codes', () => {
  const {onScan, outputOptions} = renderScanner();

  outputOptions.onObjectsScanned([{value: 'first'}, {value: undefined}, {value: 'second'}]);

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});

test.each([true, false])('reports hasTorch %s when the camera has started', hasTorch => {
  const {onReady, cameraProps} = renderScanner({hasTorch});

  cameraProps.onStarted();

  expect(onReady).toHaveBeenCalledWith({hasTorch});
});

test('zooms in when the camera has started', () => {
  const setZoom = jest.fn().mockResolvedValue(undefined);

  renderScanner({setZoom}).cameraProps.onStarted();

  expect(setZoom.mock.calls).toEqual([[2]]);
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('isTorchOn %s sets the torch mode %s', (isTorchOn, expectedMode) => {
  expect(renderScanner({isTorchOn}).cameraProps.torchMode).toBe(expectedMode);
});

test('reports a missing or failed camera as unavailable', () => {
  const {onUnavailable, cameraProps} = renderScanner();

  cameraProps.onError(new Error('No back camera'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScannerView} from './ScannerView';

function renderScanner(isTorchOn = false) {
  const handlers = {onScan: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn()};
  render(<ScannerView isTorchOn={isTorchOn} {...handlers} />);
  return handlers;
}

test.each([
  ['onScan', {text: 'otpauth://totp/amy'}, ['otpauth://totp/amy']],
  ['onReady', {hasTorch: true, target: 7}, [{hasTorch: true}]],
  ['onUnavailable', {}, []],
])('%s receives the payload of the native event', (propName, nativeEvent, expectedArguments) => {
  const handlers = renderScanner();

  fireEvent(screen.root, propName, {nativeEvent});

  expect(handlers[propName].mock.calls).toEqual([expectedArguments]);
});

test('passes the torch state to the native view', () => {
  renderScanner(true);

  expect(screen.root).toHaveProp('isTorchOn', true);
});

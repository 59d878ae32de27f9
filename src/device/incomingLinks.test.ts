import {Linking} from 'react-native';
import {incomingLinks} from './incomingLinks';

const URI = 'otpauth://totp/Example:amy?secret=JBSWY3DPEHPK3PXP';

function subscribeAfterLaunch(initialUri) {
  const initialUriPromise = Promise.resolve(initialUri);
  Linking.getInitialURL.mockReturnValue(initialUriPromise);
  const listener = jest.fn();
  return {listener, initialUriPromise, unsubscribe: incomingLinks.subscribe(listener)};
}

test('reports the link that launched the app', async () => {
  const {listener, initialUriPromise} = subscribeAfterLaunch(URI);

  await initialUriPromise;

  expect(listener.mock.calls).toEqual([[URI]]);
});

test('reports nothing after an ordinary launch', async () => {
  const {listener, initialUriPromise} = subscribeAfterLaunch(null);

  await initialUriPromise;

  expect(listener).not.toHaveBeenCalled();
});

test('reports a link that arrives while the app runs', () => {
  const {listener} = subscribeAfterLaunch(null);
  const [, emitLink] = Linking.addEventListener.mock.lastCall;

  emitLink({url: URI});

  expect(listener.mock.calls).toEqual([[URI]]);
});

test('does not report the launch link after unsubscribing', async () => {
  const {listener, initialUriPromise, unsubscribe} = subscribeAfterLaunch(URI);

  unsubscribe();
  await initialUriPromise;

  expect(listener).not.toHaveBeenCalled();
});

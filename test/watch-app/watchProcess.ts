import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {base64} from '@scure/base';

const COMMAND_ARGUMENTS = [
  ...['run', '--package-path', 'test/watch-app', '--scratch-path', 'build/watch-app'],
  ...['--skip-build', 'WatchProcess'],
];

function decodeDisplay(display) {
  if (display.kind !== 'accounts') {
    return display;
  }
  const accounts = display.accounts.map(({secretB64, ...fields}) => ({
    ...fields,
    secret: base64.decode(secretB64),
  }));
  return {...display, accounts};
}

/** Starts the real WatchCore. The result has the fake watch's methods, returning promises. */
export function startWatchProcess() {
  const child = spawn('swift', COMMAND_ARGUMENTS, {stdio: ['pipe', 'pipe', 'inherit']});
  const lines = createInterface({input: child.stdout})[Symbol.asyncIterator]();
  let display;

  async function sendRequest(command, argument) {
    child.stdin.write(`${JSON.stringify({command, argument})}\n`);
    const line = await lines.next();
    if (line.done) {
      throw new Error(`WatchProcess exited during ${command}`);
    }
    const response = JSON.parse(line.value);
    display = decodeDisplay(response.display);
    return response.ack;
  }

  return {
    receiveMessage: message => sendRequest('receiveMessage', message),
    reset: () => sendRequest('reset'),
    setHasPasscode: hasPasscode => sendRequest('setHasPasscode', hasPasscode),
    setStorageFault: fault => sendRequest('setStorageFault', fault),
    setStoredItem: json => sendRequest('setStoredItem', json),
    getDisplay: () => display,
    async stop() {
      child.stdin.end();
      await once(child, 'close');
    },
  };
}

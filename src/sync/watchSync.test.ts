import {createAccounts} from '../../test/createAccount';
import {createFakeWatch} from '../../test/fakes/fakeWatch';
import {createFakeWatchLink} from '../../test/fakes/fakeWatchLink';
import {createPhone} from '../../test/sync/createPhone';

// test/sync has the scenarios that involve the watch's own rules.

test('reports unsupported without a link', () => {
  expect(createPhone(null).getStatus()).toEqual({kind: 'unsupported'});
});

test('stores nothing without a paired watch', async () => {
  const link = createFakeWatchLink(createFakeWatch(), {isPaired: false});
  const phone = createPhone(link);

  await link.waitUntilIdle();

  expect(await phone.keystore.listItems()).toEqual([]);
});

describe('with a synced watch', () => {
  let watch;
  let link;
  let phone;
  let earlierTrafficCount;

  const getStatusKind = () => phone.getStatus()?.kind;

  function getSentChannels() {
    const channels = link.getTraffic().map(({channel}) => channel);
    return channels.slice(earlierTrafficCount).filter(channel => !channel.startsWith('ack'));
  }

  async function commitAccounts(accountCount) {
    phone.commit({accounts: createAccounts(accountCount)});
    await link.waitUntilIdle();
  }

  async function relaunchPhone() {
    phone.terminate();
    phone.launch();
    phone.unlock();
    await link.waitUntilIdle();
  }

  beforeEach(async () => {
    watch = createFakeWatch();
    link = createFakeWatchLink(watch);
    phone = createPhone(link, {accounts: createAccounts(1)});
    await link.waitUntilIdle();
    earlierTrafficCount = link.getTraffic().length;
  });

  test('sends a commit as a context and as a message', async () => {
    await commitAccounts(2);

    expect(getSentChannels()).toEqual(['context', 'message']);
  });

  test('sends only the context if the payload exceeds the message limit', async () => {
    const sendMessage = jest.spyOn(link, 'sendMessage');

    await commitAccounts(500);

    expect(sendMessage).not.toHaveBeenCalled();
    expect(getStatusKind()).toBe('synced');
  });

  test('reports sending until the ack arrives', async () => {
    link.setManualMode(true);

    await commitAccounts(2);

    expect(getStatusKind()).toBe('sending');
  });

  test('sends only the latest of two commits that overlap', async () => {
    phone.commit({accounts: createAccounts(2)});
    await commitAccounts(3);

    expect(getSentChannels()).toEqual(['context', 'message']);
    expect(watch.getDisplay().accounts).toHaveLength(3);
  });

  test('abandons a send on lock', async () => {
    phone.commit({accounts: []});
    phone.lock();
    await link.waitUntilIdle();

    expect(getSentChannels()).toEqual([]);
  });

  test('sends an abandoned revision after the next unlock', async () => {
    phone.commit({accounts: []});
    phone.lock();

    phone.unlock();
    await link.waitUntilIdle();

    expect(watch.getDisplay()).toEqual({kind: 'empty'});
  });

  test('sends on syncAgain although the watch is synced', async () => {
    phone.syncAgain();
    await link.waitUntilIdle();

    expect(getSentChannels()).toEqual(['context', 'message']);
  });

  test('neither reports nor stores an ack while locked', async () => {
    const writeItem = jest.spyOn(phone.keystore, 'writeItem');
    phone.lock();

    watch.reset();
    await link.waitUntilIdle();

    expect(phone.getStatus()).toBeNull();
    expect(writeItem).not.toHaveBeenCalled();
  });

  test('prefers an ack received before the unlock to the stored one', async () => {
    phone.terminate();
    watch.reset();
    await link.waitUntilIdle();

    await relaunchPhone();

    expect(watch.getDisplay().accounts).toHaveLength(1);
  });

  test('remembers an error across a relaunch', async () => {
    watch.setHasPasscode(false);
    await link.waitUntilIdle();
    link.setInRange(false);

    await relaunchPhone();

    expect(getStatusKind()).toBe('no_passcode');
  });

  test('recovers from a delayed ack of the key before a reset', async () => {
    const delayedAck = link.getTraffic().findLast(({channel}) => channel === 'ack_message');
    watch.reset();
    await link.waitUntilIdle();
    await link.deliver(delayedAck);
    await link.waitUntilIdle();
    earlierTrafficCount = link.getTraffic().length;

    await commitAccounts(2);

    expect(getSentChannels()).toEqual(['context', 'message']);
    expect(getStatusKind()).toBe('synced');
  });

  test('syncs although every keystore call fails', async () => {
    phone.keystore.setFault(() => true);

    await relaunchPhone();

    expect(getStatusKind()).toBe('synced');
  });

  test.each(['too_large', 'send_failed'])('reports the context error %s', async failure => {
    link.closeWatchApp();
    link.setContextFailure(failure);

    await commitAccounts(2);

    expect(getStatusKind()).toBe(failure);
  });

  test('reports send_failed if the link throws', async () => {
    jest.spyOn(link, 'updateContext').mockImplementation(() => {
      throw new Error('Injected fault');
    });

    await commitAccounts(2);

    expect(getStatusKind()).toBe('send_failed');
  });

  test('sends again when the watch becomes reachable', async () => {
    link.closeWatchApp();
    link.setContextFailure('send_failed');
    await commitAccounts(2);
    link.setContextFailure(null);

    link.openWatchApp();
    await link.waitUntilIdle();

    expect(getStatusKind()).toBe('synced');
  });

  test('awaits the key of the new watch after a switch', async () => {
    link.switchWatch(createFakeWatch());
    await link.waitUntilIdle();

    expect(getStatusKind()).toBe('awaiting_key');
  });

  test('awaits the key after the watch is unpaired and paired', async () => {
    link.setPaired(false);
    await link.waitUntilIdle();

    link.setPaired(true);
    await link.waitUntilIdle();

    expect(getStatusKind()).toBe('awaiting_key');
  });

  test('discards the stored ack if the watch is switched before the first unlock', async () => {
    phone.terminate();
    phone.launch();
    link.switchWatch(createFakeWatch());

    phone.unlock();
    await link.waitUntilIdle();

    expect(getStatusKind()).toBe('awaiting_key');
  });

  test('awaits the key if the watch was switched while the phone app was not running', async () => {
    phone.terminate();
    link.switchWatch(createFakeWatch());
    await link.waitUntilIdle();

    phone.launch();
    phone.unlock();
    await link.waitUntilIdle();

    expect(getStatusKind()).toBe('awaiting_key');
  });

  test('awaits the key if the watch app was reinstalled between two state reports', async () => {
    link.setAppInstalled(false);
    link.setAppInstalled(true);

    await link.waitUntilIdle();

    expect(getStatusKind()).toBe('awaiting_key');
  });

  test('knows which vault the watch acknowledged', () => {
    expect(phone.isVaultAcknowledged('vault-a')).toBe(true);
    expect(phone.isVaultAcknowledged('vault-b')).toBe(false);
  });
});

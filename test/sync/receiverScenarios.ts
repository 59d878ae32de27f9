import {randomBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import {sealPayload} from '../../src/sync/hpke';

const ACCOUNT = {
  id: 'account-1',
  issuer: 'Example',
  label: 'amy@test',
  algorithm: 'SHA1',
  digits: 6,
  period: 30,
  secretB64: 'MTIzNDU2Nzg5MDEyMzQ1Njc4OTA=',
};
const PAYLOAD = {schemaVersion: 1, vaultId: 'vault-a', revision: 5, accounts: [ACCOUNT]};
const OTHER_PUBLIC_KEY = 'QxDul9iMwfCIpVdsd6sM9cOseX89lROcbIS1QpxZZio=';

const createAccounts = count =>
  Array.from({length: count}, (_, index) => ({...ACCOUNT, id: `account-${index}`}));
const createSecret = byteCount => base64.encode(new Uint8Array(byteCount));

/** What the watch does with one message, without the phone's sync code or a link. */
export function describeReceiverScenarios(createWatch) {
  describe('the watch', () => {
    let watch;
    let watchPublicKey;

    async function sendText(text, publicKey = watchPublicKey) {
      const plaintext = new TextEncoder().encode(text);
      const sealedPayload = await sealPayload(plaintext, publicKey, randomBytes);
      return watch.receiveMessage({sealedPayload});
    }

    const sendPayload = changes => sendText(JSON.stringify({...PAYLOAD, ...changes}));
    const requestAck = () => watch.receiveMessage({requestAck: true});

    beforeEach(async () => {
      watch = await createWatch();
      ({watchPublicKey} = await requestAck());
    });

    test('acknowledges only its key before the first payload', async () => {
      expect(await requestAck()).toEqual({watchPublicKey, writeCount: 0, accountCount: 0});
    });

    test('asks to finish setup before the first payload', () => {
      expect(watch.getDisplay()).toEqual({kind: 'finish_setup'});
    });

    test('acknowledges the payload that it stored', async () => {
      expect(await sendPayload()).toEqual({
        watchPublicKey,
        writeCount: 1,
        vaultId: 'vault-a',
        ackRevision: 5,
        accountCount: 1,
      });
    });

    test('shows the empty state for a vault without accounts', async () => {
      await sendPayload({accounts: []});

      expect(watch.getDisplay()).toEqual({kind: 'empty'});
    });

    test.each([
      ['a revision above 32 bits', {revision: 2 ** 53 - 1}],
      ['500 accounts', {accounts: createAccounts(500)}],
      ['names of 64 code points', {accounts: [{...ACCOUNT, label: '🔑'.repeat(64)}]}],
      ['a secret of 10 bytes', {accounts: [{...ACCOUNT, secretB64: createSecret(10)}]}],
      ['a secret of 64 bytes', {accounts: [{...ACCOUNT, secretB64: createSecret(64)}]}],
      ['an unknown field', {comment: 'new'}],
    ])('accepts %s', async (_, changes) => {
      expect(await sendPayload(changes)).toMatchObject({writeCount: 1});
    });

    describe('holding revision 5 of a vault with accounts', () => {
      let storedAck;

      beforeEach(async () => {
        storedAck = await sendPayload();
      });

      test('accepts a higher revision', async () => {
        expect(await sendPayload({revision: 6})).toMatchObject({ackRevision: 6, writeCount: 2});
      });

      test.each([4, 5])('rejects revision %i', async revision => {
        expect(await sendPayload({revision, accounts: []})).toEqual(storedAck);
      });

      test('accepts another vault that replaces the stored revision', async () => {
        const replaces = {vaultId: 'vault-a', revision: 5};

        const ack = await sendPayload({vaultId: 'vault-b', revision: 2, replaces});

        expect(ack).toMatchObject({vaultId: 'vault-b', ackRevision: 2});
      });

      test.each([
        ['nothing', undefined],
        ['an earlier revision', {vaultId: 'vault-a', revision: 4}],
        ['a third vault', {vaultId: 'vault-c', revision: 5}],
      ])('rejects another vault that replaces %s', async (_, replaces) => {
        expect(await sendPayload({vaultId: 'vault-b', revision: 9, replaces})).toEqual(storedAck);
      });

      test('rejects a delayed payload of a vault that an empty vault replaced', async () => {
        const replaces = {vaultId: 'vault-a', revision: 5};
        await sendPayload({vaultId: 'vault-b', accounts: [], replaces});

        expect(await sendPayload()).toMatchObject({vaultId: 'vault-b', accountCount: 0});
      });

      test.each([
        ['an empty vaultId', {vaultId: '', replaces: {vaultId: 'vault-a', revision: 5}}],
        ['a fractional revision', {revision: 6.5}],
        ['a revision above 53 bits', {revision: 2 ** 53}],
        ['schemaVersion 0', {schemaVersion: 0}],
        ['no account list', {accounts: undefined}],
        ['501 accounts', {accounts: createAccounts(501)}],
        ['a repeated id', {accounts: [ACCOUNT, ACCOUNT]}],
      ])('rejects a payload with %s', async (_, changes) => {
        expect(await sendPayload({revision: 6, ...changes})).toEqual(storedAck);
      });

      test.each([
        ['an empty id', {id: ''}],
        ['an empty label', {label: ''}],
        ['a label of 65 code points', {label: 'a'.repeat(65)}],
        ['an issuer of 65 code points', {issuer: 'a'.repeat(65)}],
        ['an unknown algorithm', {algorithm: 'MD5'}],
        ['7 digits', {digits: 7}],
        ['a period of 0', {period: 0}],
        ['a secret of 9 bytes', {secretB64: createSecret(9)}],
        ['a secret of 65 bytes', {secretB64: createSecret(65)}],
        ['a secret that is not Base64', {secretB64: '!'.repeat(28)}],
      ])('rejects the whole payload if an account has %s', async (_, changes) => {
        const accounts = [ACCOUNT, {...ACCOUNT, id: 'account-2', ...changes}];

        expect(await sendPayload({revision: 6, accounts})).toEqual(storedAck);
      });

      test('rejects a payload that is not JSON', async () => {
        expect(await sendText('not JSON')).toEqual(storedAck);
      });

      test('rejects a payload sealed to another key', async () => {
        const json = JSON.stringify({...PAYLOAD, revision: 6});

        expect(await sendText(json, OTHER_PUBLIC_KEY)).toEqual(storedAck);
      });

      test.each(['', 'AAAA', 'not Base64', createSecret(32), createSecret(100), 7])(
        'rejects the sealedPayload %j',
        async sealedPayload => {
          expect(await watch.receiveMessage({sealedPayload})).toEqual(storedAck);
        },
      );

      test('keeps its accounts and reports update_needed for a newer schemaVersion', async () => {
        const ack = await sendText('{"schemaVersion": 2}');

        expect(ack).toEqual({errorCode: 'update_needed'});
        expect(watch.getDisplay().accounts).toHaveLength(1);
      });

      test('keeps its accounts and reports storage_error if the write fails', async () => {
        await watch.setStorageFault('write_error');

        const ack = await sendPayload({revision: 6, accounts: []});

        expect(ack).toEqual({errorCode: 'storage_error'});
        expect(watch.getDisplay().accounts).toHaveLength(1);
      });

      test('keeps its key and accounts through a read error', async () => {
        await watch.setStorageFault('read_error');
        await sendPayload({revision: 6});

        await watch.setStorageFault(null);

        expect(await requestAck()).toEqual(storedAck);
      });

      test('sends no ack while it is locked', async () => {
        await watch.setStorageFault('locked');

        expect(await sendPayload({revision: 6})).toBeNull();
      });
    });

    describe('holding revision 5 of an empty vault', () => {
      beforeEach(() => sendPayload({accounts: []}));

      test('accepts another vault without a replacement', async () => {
        const ack = await sendPayload({vaultId: 'vault-b', revision: 1});

        expect(ack).toMatchObject({vaultId: 'vault-b', ackRevision: 1});
      });

      test.each([
        [4, 'vault-b'],
        [5, 'vault-a'],
      ])('after another empty vault, answers revision %i with %s', async (revision, vaultId) => {
        await sendPayload({vaultId: 'vault-b', accounts: []});

        expect(await sendPayload({revision, accounts: []})).toMatchObject({vaultId});
      });

      test('asks for an update on a newer schemaVersion', async () => {
        await sendText('{"schemaVersion": 2}');

        expect(watch.getDisplay()).toEqual({kind: 'update_needed'});
      });
    });

    test.each([
      ['not JSON', 'storage_error', 'unreadable'],
      ['{"schemaVersion": 2}', 'update_needed', 'update_needed'],
    ])('with the stored item %s, reports %s and shows %s', async (json, errorCode, kind) => {
      await watch.setStoredItem(json);

      expect(await sendPayload()).toEqual({errorCode});
      expect(watch.getDisplay()).toEqual({kind});
    });

    test('reports no key that it could not store', async () => {
      await watch.reset();
      await watch.setStorageFault('write_error');

      expect(await requestAck()).toEqual({errorCode: 'storage_error'});
    });
  });
}

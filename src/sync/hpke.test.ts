import {randomBytes} from '@noble/hashes/utils.js';
import {hex} from '@scure/base';
import vector from '../../test/fixtures/watch/hpke-vector.json';
import {createCipherSuite, sealPayload} from './hpke';

const PUBLIC_KEY = 'QxDul9iMwfCIpVdsd6sM9cOseX89lROcbIS1QpxZZio=';

test('seals the vector of RFC 9180, Appendix A.2.1, given its ephemeral key material', async () => {
  const suite = createCipherSuite(() => hex.decode(vector.ikmE));
  const publicKey = await suite.DeserializePublicKey(hex.decode(vector.pkRm));

  const {encapsulatedSecret, ciphertext} = await suite.Seal(publicKey, hex.decode(vector.pt), {
    info: hex.decode(vector.info),
    aad: hex.decode(vector.aad),
  });

  expect(hex.encode(encapsulatedSecret)).toBe(vector.enc);
  expect(hex.encode(ciphertext)).toBe(vector.ct);
});

test('uses a new ephemeral key for each payload', async () => {
  const plaintext = new Uint8Array(16);

  const first = await sealPayload(plaintext, PUBLIC_KEY, randomBytes);
  const second = await sealPayload(plaintext, PUBLIC_KEY, randomBytes);

  expect(first.slice(0, 40)).not.toBe(second.slice(0, 40));
});

describe('without the crypto global, as on Hermes', () => {
  let cryptoDescriptor;

  beforeEach(() => {
    cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
    delete globalThis.crypto;
    jest.resetModules();
  });

  afterEach(() => Object.defineProperty(globalThis, 'crypto', cryptoDescriptor));

  test('loads and seals', async () => {
    const hpke = jest.requireActual('./hpke');
    const getRandomBytes = () => hex.decode(vector.ikmE);

    const sealedPayload = await hpke.sealPayload(new Uint8Array(12), PUBLIC_KEY, getRandomBytes);

    expect(globalThis.crypto).toBeUndefined();
    expect(sealedPayload).toHaveLength(80);
  });
});

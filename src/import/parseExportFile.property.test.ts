import {concatBytes} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {
  ENCRYPTED_FIXTURES,
  FIXTURE_PASSWORD,
  PLAIN_FIXTURES,
  readFixture,
} from '../../test/exportFixtures';
import {nodeDeriveKey} from '../../test/nodeDeriveKey';
import {ExportFileError} from './exportFileError';
import {parseExportFile} from './parseExportFile';

const OPTIONS = {seed: 6238, numRuns: 200};
// Stratum's fixed Argon2id cost is slow in Jest, and its ciphertext layout is that of Proton.
const ENCRYPTED_NAMES = Object.keys(ENCRYPTED_FIXTURES).filter(name => !name.startsWith('stratum'));
const ANY_ENTRIES = expect.arrayContaining([expect.objectContaining({status: expect.any(String)})]);

/** `bytes` truncated, with one byte replaced, or with a range removed. */
function createDamageArbitrary(bytes) {
  const indexArbitrary = fc.noBias(fc.nat(bytes.length - 1));
  return fc.oneof(
    indexArbitrary.map(index => bytes.slice(0, index)),
    fc.tuple(indexArbitrary, fc.nat(255)).map(([index, byte]) => bytes.with(index, byte)),
    fc
      .tuple(indexArbitrary, fc.integer({min: 1, max: 40}))
      .map(([index, length]) => concatBytes(bytes.slice(0, index), bytes.slice(index + length))),
  );
}

/** Derives the real keys of the intact file once. Any other salt or cost gives a wrong key. */
async function createCachedDeriveKey(bytes) {
  const keys = new Map();
  const getCacheKey = (...args) => JSON.stringify(args);
  const deriveAndStoreKey = async (...args) => {
    keys.set(getCacheKey(...args), await nodeDeriveKey(...args));
    return keys.get(getCacheKey(...args));
  };
  await parseExportFile(bytes, {password: FIXTURE_PASSWORD, deriveKey: deriveAndStoreKey});
  return async (...args) => keys.get(getCacheKey(...args)) ?? new Uint8Array(32);
}

async function expectEntriesOrExportFileError(bytes, deriveKey, expectedEntries) {
  await parseExportFile(bytes, {password: FIXTURE_PASSWORD, deriveKey}).then(
    entries => expect(entries).toEqual(expectedEntries),
    error => expect(error).toBeInstanceOf(ExportFileError),
  );
}

test.each(ENCRYPTED_NAMES)(
  'a damaged %s gives its exact entries or an ExportFileError',
  async name => {
    const deriveKey = await createCachedDeriveKey(readFixture(name));
    const property = fc.asyncProperty(createDamageArbitrary(readFixture(name)), bytes =>
      expectEntriesOrExportFileError(bytes, deriveKey, ENCRYPTED_FIXTURES[name]),
    );

    await fc.assert(property, OPTIONS);
  },
);

test.each(Object.keys(PLAIN_FIXTURES))('a damaged %s gives entries or an ExportFileError', name => {
  const property = fc.asyncProperty(createDamageArbitrary(readFixture(name)), bytes =>
    expectEntriesOrExportFileError(bytes, nodeDeriveKey, ANY_ENTRIES),
  );

  return fc.assert(property, OPTIONS);
});

test('arbitrary bytes give an ExportFileError', () => {
  const property = fc.asyncProperty(fc.uint8Array({maxLength: 200, size: 'max'}), bytes =>
    expect(parseExportFile(bytes, {deriveKey: nodeDeriveKey})).rejects.toThrow(ExportFileError),
  );

  return fc.assert(property, OPTIONS);
});

test('every item gives one entry, whatever its fields hold', () => {
  const valueArbitrary = fc.jsonValue({maxDepth: 1});
  const fieldNames = ['Type', 'Issuer', 'Username', 'Secret', 'Algorithm', 'Digits', 'Ranking'];
  const itemArbitrary = fc.oneof(
    valueArbitrary,
    fc.dictionary(fc.constantFrom(...fieldNames), valueArbitrary),
  );
  const property = fc.asyncProperty(fc.array(itemArbitrary, {minLength: 1}), async items => {
    const bytes = new TextEncoder().encode(JSON.stringify({Authenticators: items}));

    expect(await parseExportFile(bytes, {deriveKey: nodeDeriveKey})).toHaveLength(items.length);
  });

  return fc.assert(property, OPTIONS);
});

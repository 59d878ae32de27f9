import {bytesToUtf8} from '@noble/ciphers/utils.js';
import * as v from 'valibot';
import {decryptWithPassword} from '../decryption';
import {assertKnownVersion, hasKeys} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import {Base64Schema, PositiveIntegerSchema} from '../schemas';
import {
  decryptSecretStream,
  STREAM_HEADER_BYTE_COUNT,
  STREAM_OVERHEAD_BYTE_COUNT,
} from '../secretStream';
import {readUriList} from './uriList';

const MAX_VERSION = 1;
const SALT_BYTE_COUNT = 16;

const FileSchema = v.object({
  kdfParams: v.object({
    memLimit: PositiveIntegerSchema,
    opsLimit: PositiveIntegerSchema,
    salt: v.pipe(Base64Schema, v.length(SALT_BYTE_COUNT)),
  }),
  encryptedData: v.pipe(Base64Schema, v.minLength(STREAM_OVERHEAD_BYTE_COUNT)),
  encryptionNonce: v.pipe(Base64Schema, v.length(STREAM_HEADER_BYTE_COUNT)),
});

/** The encrypted export of Ente Auth. Its plain export is a URI list. */
export const enteJson: JsonFormat = {
  matches: json => hasKeys(json, 'kdfParams', 'encryptedData'),
  async read(json, options) {
    assertKnownVersion(json, MAX_VERSION);
    const {kdfParams, encryptedData, encryptionNonce} = v.parse(FileSchema, json);
    const plaintext = await decryptWithPassword(
      [
        {
          salt: kdfParams.salt,
          kdfParams: {
            kdf: 'argon2id',
            memoryKib: Math.floor(kdfParams.memLimit / 1024),
            iterations: kdfParams.opsLimit,
            parallelism: 1,
          },
          decrypt: key => decryptSecretStream(key, encryptionNonce, encryptedData),
        },
      ],
      options,
    );
    return readUriList(bytesToUtf8(plaintext));
  },
};

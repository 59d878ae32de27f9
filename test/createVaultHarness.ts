import {createCipheriv} from 'node:crypto';
import {createVault} from '../src/vault/vault';
import {createAccount} from './createAccount';
import {getRandomBytes} from './fakes/fakeCrypto';
import {createFakeKeystore} from './fakes/fakeKeystore';

export const PLATFORMS = ['ios', 'android'];

export const getLabels = snapshot => snapshot.accounts.map(account => account.label);

/** Returns an `update` function that appends one account. */
export const appendAccount = label => snapshot => ({
  accounts: [...snapshot.accounts, createAccount({label})],
});

/** Returns a fault that fails every `operation`, or only its given `phase`. */
export const failOperation =
  (operation, phase = 'start') =>
  step =>
    step.operation === operation && step.phase === phase;

/** Encrypts `plaintext` as docs/vault.md describes, independently of the app's code. */
export function encryptWithNode(plaintext, key, revision) {
  const nonce = getRandomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(String(revision)));
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
}

/** A vault on an empty fake keystore whose prompt succeeds. */
export function createVaultHarness(platform) {
  const storage = new Map();
  const authenticate = jest.fn(async () => true);
  const keystore = createFakeKeystore({platform, authenticate, storage});
  const vault = createVault({keystore, getRandomBytes});

  /** A new process on the same storage, without the injected fault. */
  const relaunchVault = () =>
    createVault({keystore: createFakeKeystore({platform, authenticate, storage}), getRandomBytes});

  /** Loads the vault and commits one account for each label. */
  async function openSession(labels = []) {
    const {session} = await vault.load();
    for (const label of labels) {
      expect(await session.commit(appendAccount(label))).toEqual({status: 'committed'});
    }
    return session;
  }

  /** Returns the labels that a new process loads, or the status of its failure. */
  async function loadAfterRelaunch() {
    const result = await relaunchVault().load();
    return result.status === 'open' ? getLabels(result.session.getSnapshot()) : result.status;
  }

  /** Stores an authentic snapshot item with arbitrary content. */
  async function writeAuthenticItem(revision, content) {
    const key = Buffer.from((await keystore.readVaultKey('')).value, 'base64');
    const value = encryptWithNode(JSON.stringify(content), key, revision);
    await keystore.writeItem(`vault.${revision}`, value, 'passcode_set');
  }

  /** Runs `action` and returns its keystore steps. */
  async function recordSteps(action) {
    const steps = [];
    keystore.setFault(step => {
      steps.push(step);
      return false;
    });
    await action();
    keystore.setFault(null);
    return steps;
  }

  return {
    storage,
    authenticate,
    keystore,
    vault,
    relaunchVault,
    openSession,
    loadAfterRelaunch,
    writeAuthenticItem,
    recordSteps,
  };
}

import {sha1} from '@noble/hashes/legacy.js';
import {utf8ToBytes} from '@noble/hashes/utils.js';
import type {Account, AccountFields} from '../src/accounts/account';
import {encodeMigrationUri} from '../test/encodeMigrationUri';

type Sample = Pick<Account, 'issuer' | 'label'> & Partial<Account>;

const DOZEN: Sample[] = [
  {issuer: 'GitHub', label: 'amy-dev', pinned: true},
  {issuer: 'Google', label: 'amy@example.com', pinned: true},
  {issuer: 'Cloudflare', label: 'ops@example.com'},
  {issuer: 'Stripe', label: 'billing@example.com'},
  {issuer: 'Office VPN', label: 'amy', digits: 8, algorithm: 'SHA256'},
  {issuer: 'Discord', label: 'amy@example.com'},
  {issuer: 'Amazon Web Services', label: 'root@example.com'},
  {issuer: 'Microsoft', label: 'amy@example.com'},
  {issuer: 'Dropbox', label: 'amy@example.com'},
  {issuer: 'Crédit Exemple', label: 'compte courant', period: 60},
  {issuer: 'Proton', label: 'amy@example.org'},
  {issuer: '', label: 'Home server'},
];

const DIFFICULT_NAMES: Sample[] = [
  {
    issuer: 'Consolidated International Holdings Single Sign-On (Staging Two)',
    label: 'a.very.long.address.that.fills.all.sixty-four.places@example.com',
    pinned: true,
    digits: 8,
  },
  {issuer: '示例云服务有限公司统一身份认证平台', label: '管理者アカウント'},
  {issuer: 'بنك المثال', label: 'الحساب الجاري 2024'},
  {issuer: 'דואר לדוגמה', label: 'amy@example.com'},
  {issuer: '🚀 Launch', label: 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW'},
];

function createSamples(count: number): Sample[] {
  return Array.from({length: count}, (_, index) => ({
    issuer: DOZEN[index % (DOZEN.length - 1)]?.issuer ?? '',
    label: `user${index + 1}@example.com`,
  }));
}

/** The secret is public: it is the hash of the names. */
function createFields(sample: Sample): AccountFields {
  const secret = sha1(utf8ToBytes(sample.issuer + sample.label));
  return {secret, algorithm: 'SHA1', digits: 6, period: 30, ...sample};
}

function createAccounts(samples: Sample[]): Account[] {
  const createdAt = new Date().toISOString();
  return samples.map((sample, index) => ({
    id: crypto.randomUUID(),
    pinned: false,
    sortIndex: index,
    createdAt,
    updatedAt: createdAt,
    ...createFields(sample),
  }));
}

export const SAMPLE_LISTS = {
  'A dozen': () => createAccounts(DOZEN),
  '500': () => createAccounts(createSamples(500)),
  'Difficult names': () => createAccounts(DIFFICULT_NAMES),
  None: () => [],
};

export const GOOGLE_EXPORT_CODE_COUNT = 8;

/** Returns one QR text of a Google Authenticator export with ten accounts in each code. */
export function getGoogleExportCode(index: number): string {
  const samples = createSamples(10 * GOOGLE_EXPORT_CODE_COUNT).slice(10 * index, 10 * (index + 1));
  const batch = {index, size: GOOGLE_EXPORT_CODE_COUNT, version: 2};
  return encodeMigrationUri(samples.map(createFields), batch);
}

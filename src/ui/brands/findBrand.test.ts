import {BRANDS} from './brands.generated';
import {findBrand} from './findBrand';

test('bundles at least 300 brands', () => {
  expect(BRANDS.length).toBeGreaterThanOrEqual(300);
});

test('finds every brand by its own name', () => {
  const unreachableBrands = BRANDS.filter(brand => findBrand(brand.name) !== brand);

  expect(unreachableBrands).toEqual([]);
});

test('returns the tile color and a drawable path', () => {
  expect(findBrand('Cloudflare')).toEqual({
    name: 'Cloudflare',
    path: expect.stringMatching(/^M/),
    viewBoxSize: 24,
    fillRule: 'nonzero',
    color: '#F38020',
    glyphColor: '#FFFFFF',
  });
});

test.each([
  ['GITHUB', 'GitHub'],
  [' github ', 'GitHub'],
  ['Crowdín', 'Crowdin'],
  ['Digital Ocean', 'DigitalOcean'],
  ['Epic+Games', 'Epic Games'],
  ['kofi', 'Ko-fi'],
])('ignores case, accents and punctuation: %j is %s', (issuer, expectedName) => {
  expect(findBrand(issuer)?.name).toBe(expectedName);
});

test.each([
  ['Amazon Web Services', 'AWS'],
  ['Twitter', 'X'],
  ['ChatGPT', 'OpenAI'],
  ['Office 365', 'Microsoft'],
  ['GitHub Enterprise', 'GitHub'],
  ['ВКонтакте', 'VK'],
])('matches an alias: %j is %s', (issuer, expectedName) => {
  expect(findBrand(issuer)?.name).toBe(expectedName);
});

test.each([
  ['gitlab.com', 'GitLab'],
  ['accounts.google.com', 'Google'],
  ['Amazon.co.uk', 'Amazon'],
  ['https://login.microsoftonline.com:443/common', 'Microsoft'],
])('matches a domain or subdomain: %j is %s', (issuer, expectedName) => {
  expect(findBrand(issuer)?.name).toBe(expectedName);
});

test('prefers the most specific domain', () => {
  expect(findBrand('signin.aws.amazon.com')?.name).toBe('AWS');
});

test.each([
  ['Slack (Acme)', 'Slack'],
  ['GitHub - work', 'GitHub'],
  ['AWS: production', 'AWS'],
  ['Nintendo Account', 'Nintendo'],
  ['Cloudflare, Inc.', 'Cloudflare'],
])('ignores a qualifier after the name: %j is %s', (issuer, expectedName) => {
  expect(findBrand(issuer)?.name).toBe(expectedName);
});

test('does not match Metabase to Meta', () => {
  expect(findBrand('Metabase')).toBeUndefined();
});

test.each(['Box Office', 'X-Plane', 'X 銀行', 'Not GitHub', 'Acme (GitHub)'])(
  'does not match a name that only contains a brand: %j',
  issuer => {
    expect(findBrand(issuer)).toBeUndefined();
  },
);

test.each([
  'github.com.evil.example',
  'notgithub.com',
  'github.example',
  'pay.pal',
  'evil.example/github.com',
  'https://github.com@evil.example',
  'amy@mail.google.com',
])('does not match a host that the brand does not own: %j', issuer => {
  expect(findBrand(issuer)).toBeUndefined();
});

test.each(['', ' ', '()', 'com', 'Account', 'constructor'])('finds nothing for %j', issuer => {
  expect(findBrand(issuer)).toBeUndefined();
});

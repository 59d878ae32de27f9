import {createLicensesModule} from '../../scripts/licenses/createLicensesModule';
import {readPackageLicense} from '../../scripts/licenses/readLicense';
import {unwrapText} from '../../scripts/licenses/unwrapText';
import {createTemporaryDirectory} from './createTemporaryDirectory';

describe('unwrapText', () => {
  test.each([
    ['joins wrapped lines', 'one\n   two\r\nthree\n', 'one two three'],
    ['keeps paragraphs', 'one\n\n \n\ntwo', 'one\n\ntwo'],
    ['keeps list items', 'Terms:\n* one\n  two\n* three', 'Terms:\n* one two\n* three'],
    ['keeps copyright lines', 'Copyright A\nCopyright B', 'Copyright A\nCopyright B'],
    ['removes Markdown syntax', '# MIT\n=====\n**Terms**', 'MIT\n\nTerms'],
  ])('%s', (_title, text, expectedText) => {
    expect(unwrapText(text)).toBe(expectedText);
  });
});

describe('readPackageLicense', () => {
  test("reads the package's license file", () => {
    const directory = createTemporaryDirectory({
      'package.json': '{"name": "example", "license": "ISC"}',
      'LICENSE.md': 'Some\nterms',
    });

    expect(readPackageLicense(directory)).toEqual({
      name: 'example',
      license: 'ISC',
      text: 'Some terms',
    });
  });

  test('uses the recorded notice of a package without a license file', () => {
    const directory = createTemporaryDirectory({
      'package.json': '{"name": "metro-runtime", "license": "MIT"}',
    });

    expect(readPackageLicense(directory).text).toMatch(/^Copyright \(c\) Meta .*\n\nPermission/);
  });

  test('rejects a package with neither a license file nor a notice', () => {
    const directory = createTemporaryDirectory({
      'package.json': '{"name": "example", "license": "MIT"}',
    });

    expect(() => readPackageLicense(directory)).toThrow('"example" has no license file');
  });
});

describe('createLicensesModule', () => {
  const licenses = ['Yoga', '@noble/hashes', 'buffer', 'buffer'].map(name => ({
    name,
    license: 'MIT',
    text: 'Shared terms',
  }));

  test('lists each name once, sorted without regard to case or scope prefix', () => {
    const source = createLicensesModule('', licenses);

    expect(source.match(/(?<=name: ")[^"]+/g)).toEqual(['buffer', '@noble/hashes', 'Yoga']);
  });

  test('writes identical texts once', () => {
    expect(createLicensesModule('', licenses).match(/Shared terms/g)).toHaveLength(1);
  });
});

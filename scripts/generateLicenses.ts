import {readFileSync} from 'node:fs';
import {ICON_SETS} from './brands/readIcon';
import {getBundlePaths, PLATFORMS} from './bundle/bundlePaths';
import {getPackageDirectory, readBundleModules} from './bundle/readBundleModules';
import {createLicensesModule} from './licenses/createLicensesModule';
import {NATIVE_COMPONENT_NOTICES} from './licenses/notices';
import {readNoticeLicense, readPackageLicense} from './licenses/readLicense';
import {unwrapText} from './licenses/unwrapText';
import {readAutolinkedPackages} from './native/readAutolinkedPackages';
import {updateGeneratedFile} from './updateGeneratedFile';

const modules = PLATFORMS.flatMap(platform => readBundleModules(getBundlePaths(platform)));
const packageDirectories = new Set([
  ...modules.flatMap(({path}) => getPackageDirectory(path) ?? []),
  ...readAutolinkedPackages().map(({directory}) => directory),
  ...ICON_SETS.map(iconSet => `node_modules/${iconSet}`),
]);
const licenses = [
  ...[...packageDirectories].map(readPackageLicense),
  ...Object.entries(NATIVE_COMPONENT_NOTICES).map(([name, notice]) =>
    readNoticeLicense(name, notice),
  ),
];

updateGeneratedFile(
  'src/screens/about/licenses.generated.ts',
  createLicensesModule(unwrapText(readFileSync('LICENSE', 'utf8')), licenses),
);

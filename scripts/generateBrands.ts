import {readFileSync} from 'node:fs';
import {createBrandsModule} from './brands/createBrandsModule';
import {updateGeneratedFile} from './updateGeneratedFile';

updateGeneratedFile(
  'src/ui/brands/brands.generated.ts',
  createBrandsModule(readFileSync('scripts/brands/services.csv', 'utf8')),
);

import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** Libraries keep their browser implementations in `.web.*` files. */
const BASE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const EXTENSIONS = [...BASE_EXTENSIONS.map(extension => `.web${extension}`), ...BASE_EXTENSIONS];
const WORKLET_SOURCE = /['"]worklet['"]|use(Animated\w+|DerivedValue)\(|runOnUI/;

/** Reanimated needs its Babel plugin in the browser too. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    if (!/\.[jt]sx?$/.test(id) || id.includes('/.vite/') || !WORKLET_SOURCE.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      parserOpts: {plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return {code: result?.code ?? code, map: null};
  },
};

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  server: {host: '127.0.0.1', fs: {allow: [resolvePath('..')]}},
  define: {__DEV__: 'true', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  plugins: [workletsPlugin],
  optimizeDeps: {
    entries: ['phone.html'],
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: {'.js': 'jsx'},
      plugins: [workletsPlugin],
    },
  },
});

const {transformSync} = require('@babel/core');
const {createTransformer} = require('babel-jest');
const {inlineRequiresPlugin} = require('metro-transform-plugins');

const babelTransformer = createTransformer();
/** Metro's default `nonInlinedRequires`, as far as they occur in a release bundle. */
const NON_INLINED_REQUIRES = ['react', 'react/jsx-runtime', 'react-native'];

/** Like Metro, inlines requires in a second pass over Babel's output. */
module.exports = {
  getCacheKey: (...parameters) => `${babelTransformer.getCacheKey(...parameters)}-inline-requires`,
  process(...parameters) {
    return transformSync(babelTransformer.process(...parameters).code, {
      compact: true,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      plugins: [[inlineRequiresPlugin, {ignoredRequires: NON_INLINED_REQUIRES}]],
    });
  },
};

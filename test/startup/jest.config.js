const rootConfig = require('../../jest.config');
const metroConfig = require('../../metro.config');

module.exports = async () => {
  const {transform} = await metroConfig.transformer.getTransformOptions();
  const transformer = transform.inlineRequires
    ? require.resolve('./inlineRequiresTransformer')
    : 'babel-jest';
  return {
    ...rootConfig,
    rootDir: '../..',
    roots: ['<rootDir>/test/startup'],
    // Not `.test`: `npm test` has no inline requires and must not run these files.
    testMatch: ['**/*.startup.ts'],
    // The first pattern is the preset's own, which this entry replaces.
    transform: {'^.+\\.(js|ts|tsx)$': transformer, '\\.mjs$': transformer},
  };
};

const rootConfig = require('../../jest.config');

module.exports = {
  ...rootConfig,
  rootDir: '../..',
  roots: ['<rootDir>/test/watch-app'],
  testPathIgnorePatterns: [],
};

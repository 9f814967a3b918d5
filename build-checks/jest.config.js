module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/build-checks'],
  testEnvironment: 'node',
  testTimeout: 900_000,
};

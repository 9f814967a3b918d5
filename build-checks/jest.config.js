module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/build-checks'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  testEnvironment: 'node',
  testTimeout: 900_000,
};

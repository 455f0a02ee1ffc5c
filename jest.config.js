// One Jest project per workspace, so that pure code never loads React Native.
const ESM_ONLY = 'openid-client|oauth4webapi|jose';

const inNode = (displayName, folder) => ({
  displayName,
  testEnvironment: 'node',
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/__tests__/**/*.test.ts'],
  setupFiles: ['<rootDir>/tools/seedProperties.js'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        babelrc: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript'
        ]
      }
    ]
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_ONLY})/)`]
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('shared', 'packages/shared'),
    inNode('logic', 'packages/logic'),
    inNode('studio', 'packages/studio'),
    inNode('backend', 'backend'),
    inNode('scripts', 'scripts'),
    '<rootDir>/packages/client'
  ]
};

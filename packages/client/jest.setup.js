// Native modules are replaced once, here.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-config', () => ({ API_URL: 'http://127.0.0.1:8080' }));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@dr.pogodin/react-native-fs', () => require('./src/testing/fakeFs'));
jest.mock('react-native-zip-archive', () => require('./src/testing/fakeZip'));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn()
}));

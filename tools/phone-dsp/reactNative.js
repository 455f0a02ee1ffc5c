// As much of React Native as the library's classes touch while they load.
const audioModule = {
  install() {},
  getDevicePreferredSampleRate: () => 48000,
  isFfmpegEnabled: () => false
};

module.exports = {
  Image: {},
  Platform: { OS: 'ios' },
  TurboModuleRegistry: { get: () => audioModule }
};

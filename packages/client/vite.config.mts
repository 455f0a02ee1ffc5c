// Builds the phone app's own source for a browser, into dist/preview.
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const ANIMATED_SOURCE = /packages\/(client|logic)\/src\/.*\.tsx?$/;
const ANIMATED_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\/.*\.js$/;
const MAY_HOLD_WORKLETS =
  /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)/;

/** Without the worklets plugin the app builds, and its animations silently freeze. */
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    // audio-api re-exports a default that this types-only file lacks.
    if (filename.endsWith('web-core/BaseAudioContext.web.js')) {
      return 'export default undefined;';
    }
    const isAnimated =
      ANIMATED_SOURCE.test(filename) || ANIMATED_LIBRARY.test(filename);
    if (!isAnimated || !MAY_HOLD_WORKLETS.test(code)) return null;
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
      presets: ['@babel/preset-typescript'],
      plugins: [
        [
          'react-native-worklets/plugin',
          { omitNativeOnlyData: true, disableSourceMaps: true }
        ]
      ]
    });
    return { code: result.code, map: null };
  }
};

export default defineConfig({
  root: `${import.meta.dirname}/web`,
  logLevel: 'error',
  plugins: [worklets],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...EXTENSIONS.map((end) => `.web${end}`), ...EXTENSIONS]
  },
  build: {
    outDir: '../../../dist/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } }
  }
});

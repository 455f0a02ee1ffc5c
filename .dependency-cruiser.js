// Forbids import cycles. PLATFORM picks the twins, as Metro and Vite do.
const { PLATFORM = 'android' } = process.env;
const EXTENSIONS = ['.ts', '.tsx', '.js'];

module.exports = {
  forbidden: [
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } }
  ],
  options: {
    exclude: 'node_modules|^packages/client/(android|ios|vendor)/',
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      extensions: [
        ...EXTENSIONS.map((end) => `.${PLATFORM}${end}`),
        ...EXTENSIONS
      ]
    }
  }
};

const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { memoize } = require('es-toolkit');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const compileStyles = memoize((platform) => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: 'pipe' },
  );
  const options = { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] };
  return JSON.stringify(cssToReactNativeRuntime(css, options));
});

/** Does for global.css what NativeWind's Metro plugin does, so class names resolve to styles. */
module.exports = {
  getCacheKey: (_source, _path, { transformerConfig }) =>
    createHash('sha1').update(compileStyles(transformerConfig.platform)).digest('hex'),
  // NativeWind skips its registration of the core components when NODE_ENV is "test".
  process: (_source, _path, { transformerConfig }) => ({
    code: `
      require('react-native-css-interop/dist/runtime/components');
      require('nativewind').StyleSheet.registerCompiled(${compileStyles(transformerConfig.platform)});
    `,
  }),
};

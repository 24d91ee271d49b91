const { withNativeWind } = require('nativewind/metro');

/** Adds the app's Tailwind styles to a Metro configuration. */
exports.addStyles = (metroConfig) =>
  withNativeWind(metroConfig, {
    input: require.resolve('./global.css'),
    configPath: require.resolve('./tailwind.config.js'),
    // The default, 14, would make spacing smaller on a phone than in a browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });

const { withNativeWind } = require('nativewind/metro');

/** Adds NativeWind to `metroConfig`, with the same options for the production and dev roots. */
function withAppStyles(metroConfig) {
  return withNativeWind(metroConfig, {
    input: require.resolve('../global.css'),
    configPath: require.resolve('../tailwind.config'),
    // The default is 14 on phones, while a browser uses 16.
    inlineRem: 16,
    // tsconfig.json already lists nativewind/types.
    disableTypeScriptGeneration: true,
  });
}

module.exports = { withAppStyles };

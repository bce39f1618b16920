module.exports = (api) => {
  // A phone runs each worklet from a copy of its source text, for which a browser has no use.
  // Expo's preset passes the worklets plugin no options, so the web build adds it by itself.
  const forWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    plugins: forWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};

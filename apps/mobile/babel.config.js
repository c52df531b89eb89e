module.exports = {
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};

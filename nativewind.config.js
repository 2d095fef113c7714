// Shared by the Metro configs of the app and the preview.
module.exports = {
  input: require.resolve('./global.css'),
  // The native default of 14 would make every size smaller on a phone than in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};

const preset = (options) => ({ presets: [['babel-preset-expo', options]] });

// A library's module loads, and so is compiled, only when it is used. The app's own all load.
module.exports = {
  ...preset({}),
  inputSourceMap: false,
  overrides: [{ test: /node_modules/, ...preset({ lazyImports: () => true }) }],
};

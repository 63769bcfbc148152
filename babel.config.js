// Jest cannot run import() without Node's experimental flag.
const importAsRequire = {
  exclude: /node_modules/,
  plugins: ["@babel/plugin-transform-dynamic-import", "@babel/plugin-transform-modules-commonjs"],
};

module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  overrides: api.env("test") ? [importAsRequire] : [],
});

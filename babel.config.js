module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // Jest cannot run import() without Node's experimental flag.
  plugins: api.env("test")
    ? ["@babel/plugin-transform-dynamic-import", "@babel/plugin-transform-modules-commonjs"]
    : [],
});

module.exports = {
  presets: ['babel-preset-expo'],
  // Metro compiles import() itself. Jest's CommonJS runtime cannot run it.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};

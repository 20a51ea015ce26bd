module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Jest runs CommonJS, where `import()` must become a `require` call.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
}

module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [require.resolve("./plugins/babel-inline-pdfjs-assets")],
  env: {
    // Jest runs CommonJS, where `import()` must become a `require` call.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
}

module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [require.resolve("./plugins/babel-inline-pdfjs-assets")],
}

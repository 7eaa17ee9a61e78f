// For Jest, which runs from the root. Metro applies the same preset on its own.
module.exports = { presets: ['babel-preset-expo'] };

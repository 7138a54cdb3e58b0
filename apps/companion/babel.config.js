// Paper's plugin keeps its unused components out of the bundle.
module.exports = { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };

const { getDefaultConfig } = require('expo/metro-config');
const { addStyles } = require('./metro-styles');

module.exports = addStyles(getDefaultConfig(__dirname));

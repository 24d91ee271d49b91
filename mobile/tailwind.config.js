const path = require('node:path');

module.exports = {
  // The app is light only. With the default, "media", NativeWind throws in a browser.
  darkMode: 'class',
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: require('./tailwind.tokens.json'),
};

import { readFileSync } from 'node:fs';
import postcss from 'postcss';
import { Platform } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwind from 'tailwindcss';

let css;

/** Compiles the app's style sheet as Metro does, and has NativeWind's native runtime apply it. */
export async function registerNativeStyles() {
  process.env.NATIVEWIND_OS = Platform.OS;
  const inputPath = require
    .resolve('@/tailwind.config')
    .replace('tailwind.config.js', 'global.css');
  const processor = postcss([tailwind(jest.requireActual('@/tailwind.config'))]);
  css ??= (await processor.process(readFileSync(inputPath), { from: inputPath })).css;
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}

/** Lists the rendered classes that a phone ignores. It draws no focus outline to remove. */
export function listUnsupportedClasses() {
  return [...getWarnings().keys()].filter((className) => className !== 'outline-none');
}

const { kebabCase } = require('es-toolkit');
const { COLORS } = require('./src/constants/colors');

// ThemeScope sets one CSS variable per colour token.
const colors = Object.fromEntries(
  Object.keys(COLORS.light).map((token) => [kebabCase(token), `var(--${kebabCase(token)})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      // Android selects a weight by family name.
      fontFamily: {
        body: ['Montserrat_500Medium'],
        strong: ['Montserrat_600SemiBold'],
        display: ['Montserrat_700Bold'],
      },
      maxWidth: { column: '560px' },
    },
  },
};

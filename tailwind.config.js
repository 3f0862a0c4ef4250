const plugin = require('tailwindcss/plugin');
const { buildColorVariables } = require('./shared/palette.ts');

const lightVariables = buildColorVariables('light');

module.exports = {
  darkMode: 'class',
  content: {
    relative: true,
    files: ['./{app,components,constants,hooks,lib}/**/*.{ts,tsx}', './dev/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(lightVariables).map((name) => [
          name.slice(2),
          `rgb(var(${name}) / <alpha-value>)`,
        ]),
      ),
    },
    extend: {
      // A phone loads each weight as a family of its own.
      fontFamily: {
        inter: 'Inter-Regular',
        'inter-semibold': 'Inter-SemiBold',
        'inter-bold': 'Inter-Bold',
        'inter-extrabold': 'Inter-ExtraBold',
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': lightVariables,
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables('dark') },
      }),
    ),
  ],
};

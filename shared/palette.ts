/** Colour tokens of the app, web pages, e-mails and documents. Text colours reach 4.5:1. */
export const PALETTE = {
  light: {
    background: '#FFFFFF',
    surface: '#F5F6F7',
    border: '#E5E7EB',
    outline: '#868E94',
    foreground: '#11181C',
    muted: '#5F676D',
    primary: '#086C8D',
    'on-primary': '#FFFFFF',
    success: '#13713A',
    warning: '#99500A',
    error: '#B42323',
    hero: '#0A4F66',
    'on-hero': '#FFFFFF',
    'hero-label': '#BFE3EF',
    scrim: '#000000',
  },
  dark: {
    background: '#151718',
    surface: '#1E2022',
    border: '#2E3438',
    outline: '#687076',
    foreground: '#ECEDEE',
    muted: '#9BA1A6',
    primary: '#4DB8DB',
    'on-primary': '#06222C',
    success: '#4ADE80',
    warning: '#FBBF24',
    error: '#F98484',
    hero: '#0A4F66',
    'on-hero': '#FFFFFF',
    'hero-label': '#BFE3EF',
    scrim: '#000000',
  },
} as const;

export type ColorScheme = keyof typeof PALETTE;
export type ColorName = keyof typeof PALETTE.light;

const TINT_OPACITY: Record<ColorScheme, number> = { light: 0.1, dark: 0.14 };
const TINTED_COLOR_NAMES = ['primary', 'success', 'warning', 'error', 'muted'] as const;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns each token and tint as a CSS variable that holds an RGB triplet, such as `8 108 141`. */
export function buildColorVariables(scheme: ColorScheme): Record<string, string> {
  const colors = PALETTE[scheme];
  const opacity = TINT_OPACITY[scheme];
  const backgroundChannels = parseChannels(colors.background);
  const variables: Record<string, string> = {};
  for (const [name, hexColor] of Object.entries(colors)) {
    variables[`--${name}`] = parseChannels(hexColor).join(' ');
  }
  // Tints are opaque blends over the page, so their contrast is the same on a page and on a card.
  for (const name of TINTED_COLOR_NAMES) {
    variables[`--${name}-tint`] = parseChannels(colors[name])
      .map((channel, index) => channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity))
      .map(Math.round)
      .join(' ');
  }
  return variables;
}

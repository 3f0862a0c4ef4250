import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

/** The Latin subset is declared last, so that it wins where the ranges overlap. */
const FONT_SUBSETS = [
  { name: 'greek', unicodeRange: 'U+370-3FF' },
  { name: 'cyrillic', unicodeRange: 'U+400-45F,U+490-491,U+2116' },
  { name: 'latin-ext', unicodeRange: 'U+100-2FF,U+1E00-1E9F,U+20A0-20C0' },
  { name: 'vietnamese', unicodeRange: 'U+1A0-1B0,U+1EA0-1EF9' },
  { name: 'latin', unicodeRange: 'U+0-FF,U+131,U+152-153,U+2000-206F,U+20AC,U+2122,U+2212' },
];

/** Scripts that Inter lacks come from the system: Noto on the server, the phone's own fonts there. */
export const DOCUMENT_FONT_FAMILY = "Inter, 'Noto Sans', -apple-system, Roboto, sans-serif";

/** `@font-face` rules with the font files inlined, for documents that render with no network. */
export const INTER_FONT_CSS = FONT_SUBSETS.map(({ name, unicodeRange }) => {
  const path = resolve(`@fontsource-variable/inter/files/inter-${name}-wght-normal.woff2`);
  const source = `url(data:font/woff2;base64,${readFileSync(path, 'base64')}) format('woff2')`;
  return `@font-face{font-family:Inter;font-weight:100 900;src:${source};unicode-range:${unicodeRange}}`;
}).join('\n');

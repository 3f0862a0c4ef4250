import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import express, { Router } from 'express';
import { buildColorVariables, type ColorScheme } from '@shared/palette';
import { ASSETS_DIRECTORY } from '@/paths';

const FONTS_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve(
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  ),
);

function buildTokenRule(scheme: ColorScheme): string {
  const declarations = Object.entries(buildColorVariables(scheme)).map(
    ([name, triplet]) => `${name}:rgb(${triplet})`,
  );
  return `:root{color-scheme:${scheme};${declarations.join(';')}}`;
}

const TOKENS_CSS = `${buildTokenRule('light')}@media (prefers-color-scheme:dark){${buildTokenRule('dark')}}`;

/** Serves `/assets`: the colour tokens, the font, and the files in the assets directory. */
export function createAssetRouter(): Router {
  return Router()
    .get('/assets/tokens.css', (_request, response) => {
      response.set('Cache-Control', 'public, max-age=3600').type('css').send(TOKENS_CSS);
    })
    .use('/assets/fonts', express.static(FONTS_DIRECTORY, { maxAge: '30d' }))
    .use('/assets', express.static(ASSETS_DIRECTORY));
}

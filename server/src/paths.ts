import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ are both one level below the server directory.
export const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../drizzle', import.meta.url));

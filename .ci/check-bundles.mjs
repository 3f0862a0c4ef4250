// Fails when a production bundle contains a module from a dev/ or test directory.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORIES = [
  'server/dist',
  'dist/_expo/static/js/ios',
  'dist/_expo/static/js/android',
];
const FORBIDDEN_PATH_PATTERN = /(^|\/)(dev|tests?|e2e|benchmarks)\//;

for (const directory of BUNDLE_DIRECTORIES) {
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
  if (sources.length === 0) throw new Error(`${directory} has no source map with project modules`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_PATH_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${directory} contains ${forbiddenSources.join(', ')}`);
  console.log(`${directory}: ${sources.length} project modules, none from dev/`);
}

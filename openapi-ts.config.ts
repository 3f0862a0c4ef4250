import { defineConfig, type IR } from '@hey-api/openapi-ts';

/** Money requests, uploads and downloads have hooks of their own, and get no query helper. */
function hasOwnHook({ parameters, body, responses }: IR.OperationObject): boolean {
  const responseType = responses?.['200']?.mediaType ?? 'application/json';
  return (
    Boolean(parameters?.header) || body?.type === 'form-data' || responseType !== 'application/json'
  );
}

// Metro does no tree shaking, so everything that is generated here is in the phone's bundle.
export default defineConfig({
  input: './server/openapi.json',
  // Cleaning deletes the directory, which a running Metro does not notice being recreated.
  output: { path: 'lib/api/generated', clean: false },
  parser: {
    hooks: { operations: { getKind: (operation) => (hasOwnHook(operation) ? [] : undefined) } },
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // The axios interceptor adds the bearer token.
    { name: '@hey-api/sdk', auth: false, includeInEntry: false },
    { name: '@tanstack/react-query', queryKeys: false },
  ],
});

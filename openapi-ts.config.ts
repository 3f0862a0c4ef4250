import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // Cleaning deletes the directory, which a running Metro does not notice being recreated.
  output: { path: 'lib/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // The axios interceptor adds the bearer token.
    { name: '@hey-api/sdk', auth: false },
    '@tanstack/react-query',
  ],
});

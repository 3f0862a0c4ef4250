import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
  resolve: {
    alias: {
      '@': resolvePath('./src'),
      '@shared': resolvePath('../shared'),
      '@dev': resolvePath('./dev'),
      '@test': resolvePath('./test'),
    },
  },
  test: {
    include: ['{src,dev,test}/**/*.test.ts', '../shared/**/*.test.ts'],
    globalSetup: './test/global-setup.ts',
    // Each test has its own database and modules hold no state, so files can share a worker.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

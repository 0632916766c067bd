import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Vitest runs the `*.test.ts` files, which need no renderer. Jest runs the `*.test.tsx` files.
export default defineConfig({
  test: {
    include: ['{src,plugins,test}/**/*.test.ts'],
    setupFiles: ['test/setup-vitest.ts'],
    testTimeout: 60_000,
  },
  resolve: {
    alias: {
      '@/assets': resolvePath('./assets'),
      '@/test': resolvePath('./test'),
      '@': resolvePath('./src'),
    },
  },
});

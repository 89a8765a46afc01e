import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{domain,server,src,dev,scripts,test}/**/*.test.ts'],
    globals: true,
    globalSetup: 'test/server/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,tools,data}/**/*.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    // Tests pass dependencies in and mock no module, so a worker's files can share imports.
    isolate: false,
    // Worker threads inherit this loader, which lets them run TypeScript.
    execArgv: ['--import', 'tsx'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

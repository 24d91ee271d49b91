import { defineConfig } from 'vitest/config';

/** The tests that need the downloaded model, which `npm test` leaves out. */
export default defineConfig({
  test: { root: import.meta.dirname, include: ['tests/**/*.model.ts'], testTimeout: 180_000 },
});

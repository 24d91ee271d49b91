import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    // `*.test.tsx` files render components and run under jest-expo instead.
    include: ['{contract,server,mobile,dev}/tests/**/*.test.ts'],
    // Each worker's servers share PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from '@plotside/dev/testing/browser';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  // Each worker's server shares PostgreSQL's default limit of 100 connections.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  forbidOnly: true,
  // A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000 },
  projects: [
    { name: 'app', testIgnore: 'model/**' },
    // Needs the downloaded encoder and a directory of sample photos.
    { name: 'model', testDir: 'model' },
  ],
});

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { FAKE_CAMERA_ARGS } from './support/camera.js';
import { launchOptions } from './support/chromium.js';

export default defineConfig({
  globalSetup: './support/exportApp.js',
  outputDir: '../../test-results',
  fullyParallel: true,
  // Each worker's server holds up to 20 of PostgreSQL's default 100 connections.
  workers: Math.min(4, availableParallelism() + 1),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: launchOptions(FAKE_CAMERA_ARGS) },
});

import { defineConfig } from '@playwright/test';
import { FAKE_CAMERA_ARGS } from './support/camera.js';
import { launchOptions } from './support/chromium.js';

export default defineConfig({
  globalSetup: './support/exportApp.js',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: launchOptions(FAKE_CAMERA_ARGS) },
});

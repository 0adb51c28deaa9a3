const { defineConfig } = require('@playwright/test');
const environment = require('./e2e/support/environment');

const serverOptions = {
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  timeout: 300_000,
};

module.exports = defineConfig({
  // The tests share one database, and running a draw affects every player in it.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './e2e/support/compileBundle.js',
  use: {
    baseURL: environment.APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-NZ',
    // Differs from New Zealand, to expose any use of the device's time zone.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: environment.findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: 'poetry run python -m dev.serve --reset',
      cwd: 'server',
      url: `${environment.API_URL}/health`,
      stderr: 'pipe',
      env: {
        PORT: environment.API_PORT,
        DATABASE_URL: environment.DATABASE_URL,
        REDIS_URL: environment.REDIS_URL,
      },
    },
    {
      ...serverOptions,
      name: 'app',
      command: `npx expo start --port ${environment.APP_PORT}`,
      cwd: 'dev',
      url: `${environment.APP_URL}/status`,
      env: {
        EXPO_PUBLIC_API_PORT: environment.API_PORT,
        EXPO_NO_METRO_LAZY: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
});

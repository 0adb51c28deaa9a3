import { accessSync, constants } from 'node:fs';
import path from 'node:path';

export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8181';
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgresql:///fantail_e2e';
export const REDIS_URL = process.env.E2E_REDIS_URL ?? 'redis://localhost:6379/2';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function isExecutable(filePath) {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(isExecutable);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

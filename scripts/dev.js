// Runs the API (with its worker and scheduler) and Expo until either exits or Ctrl-C is pressed.
const { spawn, spawnSync } = require('node:child_process');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const DEV_DIRECTORY = path.resolve(__dirname, '../dev');
const API_PORT = process.env.PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const API_URL = `http://localhost:${API_PORT}`;
const POLL_INTERVAL_MS = 250;

const childProcesses = [];
let isStopping = false;

function isPortInUse(port) {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => resolve(true));
    server.listen(port, () => server.close(() => resolve(false)));
  });
}

/** Returns a message for the first missing prerequisite. dev.serve checks PostgreSQL and Redis. */
async function findMissingPrerequisite() {
  const importCheck = spawnSync('poetry', ['run', 'python', '-c', 'import flask, flask_cors'], {
    cwd: SERVER_DIRECTORY,
  });
  if (importCheck.error) return 'Poetry is not on PATH: see https://python-poetry.org/docs/';
  if (importCheck.status !== 0) return 'Server packages are missing: run poetry -C server install';
  if (await isPortInUse(API_PORT)) return `Port ${API_PORT} is in use: free it or set PORT`;
  if (await isPortInUse(APP_PORT)) return `Port ${APP_PORT} is in use: free it or set APP_PORT`;
  return null;
}

function stopProcesses(exitCode) {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  childProcesses.forEach((childProcess) => childProcess.kill('SIGTERM'));
}

function startProcess(command, commandArguments, options) {
  const childProcess = spawn(command, commandArguments, options);
  childProcess.on('exit', (exitCode) => stopProcesses(exitCode ?? 0));
  childProcesses.push(childProcess);
}

function startServer() {
  startProcess('poetry', ['run', 'python', '-m', 'dev.serve'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: API_PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startExpo() {
  startProcess(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', APP_PORT], {
    cwd: DEV_DIRECTORY,
    env: {
      // Without EXPO_OFFLINE the CLI needs Expo's servers to start.
      EXPO_OFFLINE: '1',
      ...process.env,
      // Lazy bundling cannot address modules above the Expo root.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_API_PORT: API_PORT,
    },
    // Expo prints its QR code and reads keys only when it has the terminal.
    stdio: 'inherit',
  });
}

async function waitForApi() {
  while (!isStopping) {
    const response = await fetch(`${API_URL}/health`).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
}

function printAddresses() {
  console.log(`
  Phone            scan the QR code below with Expo Go
  Browser preview  http://localhost:${APP_PORT}
  API              ${API_URL}
  Store terminal   ${API_URL}/dev/terminal
  Test logins      dev/accounts.json
`);
}

async function runDevEnvironment() {
  const missingPrerequisite = await findMissingPrerequisite();
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopProcesses(0));
  console.log('Starting the server. The first start also creates and seeds its database.');
  startServer();
  await waitForApi();
  if (isStopping) return;
  printAddresses();
  startExpo();
}

runDevEnvironment();

import { test as baseTest, expect } from '@playwright/test';
import { installConnectivityOverride, storeSession } from './device';
import { API_URL } from './environment';
import { createScreenCapture } from './screenshots';
import { createPlayer } from './server';

/** Chromium logs each refused or aborted API request. Only a 500 is never part of a test. */
function isExpectedApiFailure(message) {
  return (
    message.text().startsWith('Failed to load resource') &&
    message.location().url.startsWith(API_URL) &&
    !message.text().includes('status of 500')
  );
}

function isExternalUrl(url) {
  const { protocol, hostname } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && hostname !== 'localhost';
}

export const test = baseTest.extend({
  // Fails the test on a console error, an uncaught exception or a request to another host.
  context: async ({ context }, use) => {
    const problems = [];
    const checkHost = (url) => isExternalUrl(url) && problems.push(`Request to ${url}`);
    context.on('console', (message) => {
      if (message.type() === 'error' && !isExpectedApiFailure(message)) {
        problems.push(`Console error at ${message.location().url}: ${message.text()}`);
      }
    });
    context.on('weberror', (webError) => problems.push(`Uncaught ${webError.error().stack}`));
    context.on('request', (request) => checkHost(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
    await installConnectivityOverride(context);

    await use(context);

    expect(problems).toEqual([]);
  },

  // Creates a player and stores the session. Call it before `page.goto`.
  signInNewPlayer: async ({ page }, use) => {
    await use(async (fields) => {
      const player = await createPlayer(fields);
      await storeSession(page, player.token);
      return player;
    });
  },

  captureScreen: async ({ page }, use) => {
    await use(await createScreenCapture(page));
  },
});

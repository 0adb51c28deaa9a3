import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import {
  createTerminalClient,
  expect,
  goOffline,
  guestApi,
  installCamera,
  runDraw,
  sellPaperTicket,
  setCameraPermission,
  showTicketToCamera,
  showToCamera,
  stubResponse,
  test,
  writeStorage,
} from '../support';

const MAIN_RESULT = { result: [22, 3, 40, 14, 31, 9], extraBall: 18, bonusBall: 7 };
const FAMILY_ORDER = {
  withBonus: true,
  lines: [
    { numbers: [3, 9, 14, 22, 27, 35], bonus: 7 },
    { numbers: [1, 8, 17, 22, 31, 38], bonus: 4 },
    { numbers: [3, 11, 14, 25, 33, 40], bonus: 2 },
    { numbers: [5, 12, 19, 26, 28, 36], bonus: 9 },
  ],
};
const LOSING_ORDER = {
  lines: [{ numbers: [4, 10, 15, 23, 29, 37] }, { numbers: [7, 16, 20, 22, 32, 34] }],
};
const EXACT_FOUR_ORDER = {
  game: 'order',
  lines: [{ numbers: [22, 14, 40, 7] }, { numbers: [3, 22, 14, 40] }],
};
const KENO_NUMBERS = Array.from({ length: 20 }, (_, index) => index * 4 + 1);
const UNKNOWN_SERIAL = '48210937551826047773';
const IN_VIEWFINDER = { scale: 1.1, offsetY: -0.22, rotationDegrees: -4 };

const serials = {};

const getHeading = (page, name) => page.getByRole('heading', { name });

async function sellTickets(orders) {
  const tickets = {};
  for (const [name, order] of Object.entries(orders)) {
    tickets[name] = await sellPaperTicket(order);
    serials[name] = tickets[name].serial;
  }
  return tickets;
}

function claimPrizes({ serial, validationCode }) {
  return createTerminalClient().post(`/terminal/tickets/${serial}/claim`, { validationCode });
}

/** Navigates without a reload, as a link does. */
function openPath(page, path) {
  return page.evaluate((url) => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function scanTicket(page, serial) {
  await showTicketToCamera(page, serial, IN_VIEWFINDER);
  await expect(page.getByRole('button', { name: serial.slice(-4) })).toBeVisible();
}

async function renderQrCode(text) {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  return (await writeBarcode(text, { format: 'QRCode' })).svg;
}

test.beforeAll(async () => {
  const tickets = await sellTickets({
    winner: FAMILY_ORDER,
    inPerson: { lines: [{ numbers: [3, 9, 14, 18, 22, 40] }, ...LOSING_ORDER.lines] },
    notWinner: LOSING_ORDER,
    inProgress: { ...FAMILY_ORDER, drawCount: 5 },
    inProgressWithoutPrize: { ...LOSING_ORDER, drawCount: 4 },
    claimed: FAMILY_ORDER,
    cancelled: LOSING_ORDER,
    exactFour: EXACT_FOUR_ORDER,
    keno: {
      game: 'keno',
      lines: [{ numbers: [1, 5, 9, 13, 18, 21, 26, 29, 44, 70] }, { numbers: [2, 33, 60] }],
    },
    target: {
      game: 'target',
      lines: [{ numbers: [0, 4, 1, 9, 8, 8] }, { numbers: [7, 7, 0, 0, 1, 2] }],
    },
  });
  await createTerminalClient().post(`/terminal/tickets/${serials.cancelled}/cancel`);
  await runDraw('main', MAIN_RESULT);
  await claimPrizes(tickets.claimed);
  await claimPrizes(tickets.inProgress);
  await runDraw('main', { result: [1, 8, 17, 2, 6, 13], extraBall: 38, bonusBall: 1 });
  await runDraw('keno', { result: KENO_NUMBERS });
  await runDraw('target', { result: [0, 4, 2, 1, 0, 5] });
  await sellTickets({ notDrawn: EXACT_FOUR_ORDER });
});

test.beforeEach(({ page }) => installCamera(page));

test('camera', async ({ page, captureScreen }) => {
  await page.goto('/scan');
  await expect(page.getByText('Point at the square code')).toBeVisible();
  await captureScreen('scan-camera');

  for (const name of ['notWinner', 'notDrawn', 'winner']) await scanTicket(page, serials[name]);
  await expect(getHeading(page, '3 tickets checked')).toBeVisible();
  await captureScreen('scan-camera-list');

  await page.getByRole('switch', { name: 'Torch' }).click();
  await showToCamera(page, await renderQrCode('https://example.com'), { scale: 0.4 });
  await expect(page.getByText('That isn’t a Fantail barcode')).toBeVisible();
  await captureScreen('scan-camera-foreign-barcode');

  const { sampleStoreCode } = await guestApi.get('/dev/terminal/setup');
  await showToCamera(page, await renderQrCode(sampleStoreCode), { scale: 0.4 });
  await expect(page.getByText('That’s a favourite’s store code')).toBeVisible();
  await captureScreen('scan-camera-store-code');

  await showToCamera(page, await renderQrCode('48210937551826047774'), { scale: 0.4 });
  await expect(page.getByText('Ticket not recognised')).toBeVisible();
  await captureScreen('scan-camera-invalid-serial');
});

test('camera offline', async ({ page, captureScreen }) => {
  await page.goto('/scan');
  await goOffline(page);
  await expect(page.getByText('Scan anyway')).toBeVisible();
  await captureScreen('scan-camera-offline');

  await scanTicket(page, serials.winner);
  await captureScreen('scan-camera-offline-list');

  await page.getByRole('button', { name: /We couldn’t check/ }).click();
  await expect(getHeading(page, 'We couldn’t check this ticket yet')).toBeVisible();
  await captureScreen('scan-result-offline');
});

test('camera permission', async ({ page, captureScreen }) => {
  const actions = {
    undetermined: 'Turn on camera',
    denied: 'Allow camera',
    blocked: 'Open Settings',
  };
  for (const [permission, name] of Object.entries(actions)) {
    await setCameraPermission(page, permission);
    await page.goto('/scan');
    await expect(page.getByRole('button', { name })).toBeVisible();
    await captureScreen(`scan-permission-${permission}`);
  }

  const create = { width: 64, height: 64, channels: 3, background: 'grey' };
  const buffer = await sharp({ create }).png().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Photo' }).click();
  await (await fileChooser).setFiles({ name: 'wall.png', mimeType: 'image/png', buffer });
  await expect(page.getByText('We couldn’t find a barcode')).toBeVisible();
  await captureScreen('scan-photo-without-barcode');
});

test('camera failure', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('The camera is in use', 'NotReadableError'));
  });
  await page.goto('/scan');
  await expect(getHeading(page, 'The camera didn’t start')).toBeVisible();
  await captureScreen('scan-camera-failed');
});

test('typed serial', async ({ page, captureScreen }) => {
  await setCameraPermission(page, 'denied');
  await page.goto('/scan');
  await page.getByRole('button', { name: 'Type it in' }).click();
  const field = page.getByRole('textbox', { name: 'Ticket number' });
  await expect(field).toBeVisible();
  await captureScreen('scan-enter');

  await field.fill('4821-0937-5518-2604-7774');
  await field.press('Enter');
  await expect(page.getByText('Check each digit')).toBeVisible();
  await captureScreen('scan-enter-typo');

  await field.fill(UNKNOWN_SERIAL);
  await field.press('Enter');
  await expect(getHeading(page, 'Ticket not recognised')).toBeVisible();
  await captureScreen('scan-result-not-recognised');

  await page.getByRole('button', { name: 'Scan another' }).click();
  await expect(getHeading(page, '1 ticket checked')).toBeVisible();
  await captureScreen('scan-permission-denied-list');
});

test('results and history', async ({ page, captureScreen }) => {
  await page.goto('/scans');
  await expect(getHeading(page, 'No scanned tickets')).toBeVisible();
  await captureScreen('scan-history-empty');

  const results = [
    ['claimed', 'already-paid', 'Already paid'],
    ['cancelled', 'cancelled', 'Ticket cancelled'],
    ['notWinner', 'not-winner', 'Not a winner'],
    ['notDrawn', 'not-drawn', 'Draw not yet held'],
    ['inProgress', 'in-progress', 'Won so far'],
    ['inProgressWithoutPrize', 'in-progress-no-prize', 'Still in play'],
    ['inPerson', 'claim-in-person', 'This ticket won'],
    ['exactFour', 'exact-four', 'This ticket won'],
    ['keno', 'keno', 'This ticket won'],
    ['target', 'target', 'This ticket won'],
    ['winner', 'winner', 'This ticket won'],
  ];
  for (const [ticketName, fileName, heading] of results) {
    await openPath(page, `/scans/${serials[ticketName]}`);
    await expect(
      page.getByText(serials[ticketName].replace(/\B(?=(\d{4})+$)/g, ' ')),
    ).toBeVisible();
    await expect(getHeading(page, heading)).toBeVisible();
    await captureScreen(`scan-result-${fileName}`);
  }

  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Last checked')).toBeVisible();
  await captureScreen('scan-result-winner-offline');

  await page.goto('/scans');
  await expect(page.getByText('Unclaimed winnings')).toBeVisible();
  await captureScreen('scan-history-offline');

  await getHeading(page, 'Nothing to claim').scrollIntoViewIfNeeded();
  await captureScreen('scan-history-sections');

  await page.getByRole('button', { name: 'Clear history' }).click();
  await expect(page.getByText('Clear your scan history?')).toBeVisible();
  await captureScreen('scan-history-clear');
});

// A settlement takes under a second and a claim period takes a year, so these edit a real response.
test('results that depend on time', async ({ page, captureScreen }) => {
  const result = await guestApi.post('/tickets/scan', { serial: serials.winner });
  const [draw] = result.draws;

  async function showResult(heading, fields, drawFields) {
    const body = { ...result, claimableCents: 0, ...fields, draws: [{ ...draw, ...drawFields }] };
    await stubResponse(page, '/tickets/scan', body);
    await page.goto(`/scans/${serials.winner}`);
    await expect(getHeading(page, heading)).toBeVisible();
  }

  const unsettled = { prizeCents: null, prizeStatus: null, claimBy: null };
  await showResult(
    'Waiting for the result',
    { outcome: 'not_drawn', prizeCents: 0 },
    { ...unsettled, status: 'closed', result: null, lines: [] },
  );
  await captureScreen('scan-result-awaiting-result');

  const lines = draw.lines.map((line) => ({ ...line, prizeCents: null }));
  await showResult(
    'Prizes being calculated',
    { outcome: 'settling', prizeCents: 0 },
    { ...unsettled, status: 'drawn', lines },
  );
  await captureScreen('scan-result-settling');

  await showResult(
    'Prize expired',
    { outcome: 'expired' },
    { prizeStatus: 'expired', drawAt: '2025-06-07T08:00:00Z', claimBy: '2026-06-07T08:00:00Z' },
  );
  await captureScreen('scan-result-expired');
});

test('reminder', async ({ page, captureScreen }) => {
  await page.goto(`/scans/${serials.notDrawn}`);
  await page.getByRole('switch', { name: 'Remind me after the draw' }).click();
  await expect(page.getByRole('switch', { checked: true })).toBeVisible();
  await captureScreen('scan-reminder-set');

  await page.getByRole('switch').click();
  await writeStorage(page, 'fantail.dev.push', { permission: 'blocked' });
  await page.getByRole('switch', { checked: false }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen('scan-reminder-refused');
});

import sharp from 'sharp';
import {
  buyTicket,
  createPlayer,
  expect,
  getReceipt,
  goOffline,
  goOnline,
  installCamera,
  isCameraInUse,
  runDraw,
  sellPaperTicket,
  showTicketToCamera,
  test,
} from './support';

const MAIN_RESULT = { result: [22, 3, 40, 14, 31, 9], extraBall: 18, bonusBall: 7 };
// Against MAIN_RESULT: divisions 5 with the Bonus Ball ($58.00) and 7 ($2.80).
const WINNING_ORDER = {
  withBonus: true,
  lines: [
    { numbers: [3, 9, 14, 22, 27, 35], bonus: 7 },
    { numbers: [3, 11, 14, 25, 33, 40], bonus: 2 },
  ],
};
const EXACT_FOUR_ORDER = { game: 'order', lines: [{ numbers: [22, 4, 40, 7] }] };
const PRESENTATIONS = {
  'held straight': {},
  'rotated, small and blurred': { rotationDegrees: 37, scale: 0.5, blurPixels: 1 },
};

const getRow = (page, name) => page.getByRole('button', { name });
const getHeading = (page, name) => page.getByRole('heading', { name });

async function sellSettledTicket(order) {
  const ticket = await sellPaperTicket(order);
  await runDraw('main', MAIN_RESULT);
  return ticket;
}

test.beforeEach(({ page }) => installCamera(page));

for (const [description, presentation] of Object.entries(PRESENTATIONS)) {
  test(`acceptance check 5: a winning ticket ${description} shows its prize`, async ({ page }) => {
    const { serial } = await sellSettledTicket(WINNING_ORDER);
    await page.goto('/scan');

    await showTicketToCamera(page, serial, presentation);
    await getRow(page, /Winner.*\$60\.80/).click();

    await expect(getHeading(page, 'This ticket won').locator('..')).toContainText('$60.80');
  });

  test(`acceptance check 6: an Exact Four ticket ${description} becomes a favourite that prefills Buy`, async ({
    page,
    signInNewPlayer,
  }) => {
    const { serial } = await sellPaperTicket(EXACT_FOUR_ORDER);
    await signInNewPlayer();
    await page.goto('/scan');
    await showTicketToCamera(page, serial, presentation);
    await getRow(page, /Draw not yet held/).click();

    await page.getByRole('button', { name: 'Save as favourite' }).click();
    await page.getByRole('button', { name: 'Save favourite' }).click();
    await expect(page.getByText('Saved to Favourites')).toBeVisible();
    await page.goto('/favourites');
    await page.getByRole('button', { name: /^Play online/ }).click();

    await expect(page.getByRole('img', { name: 'Your picks: 22, 4, 40, 7' })).toBeVisible();
  });
}

test('a guest signs in to save a favourite and keeps the scanned numbers', async ({ page }) => {
  const { serial } = await sellPaperTicket(WINNING_ORDER);
  const player = await createPlayer();
  await page.goto(`/scans/${serial}`);

  await page.getByRole('button', { name: 'Save as favourite' }).click();
  await page.getByRole('button', { name: 'Sign in to save' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(player.email);
  await page.getByLabel('Password', { exact: true }).fill(player.password);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Save favourite' }).click();

  await expect
    .poll(async () => (await player.api.get('/favourites')).items)
    .toMatchObject([{ game: 'main', ...WINNING_ORDER }]);
});

test('tickets scanned one after another are each counted once and added up', async ({ page }) => {
  const tickets = [
    await sellPaperTicket({ lines: [{ numbers: [1, 2, 4, 5, 6, 7] }] }),
    await sellPaperTicket(EXACT_FOUR_ORDER),
    await sellSettledTicket(WINNING_ORDER),
  ];
  await page.goto('/scan');

  for (const { serial } of tickets) {
    await showTicketToCamera(page, serial);
    await expect(getRow(page, `ends ${serial.slice(-4)}`)).toBeVisible();
  }

  await expect(getHeading(page, '3 tickets checked')).toBeVisible();
  await expect(page.getByText('$130.80 to claim')).toBeVisible();
});

test('the camera is released when another tab opens', async ({ page }) => {
  await page.goto('/scan');
  await expect.poll(() => isCameraInUse(page)).toBe(true);

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect.poll(() => isCameraInUse(page)).toBe(false);
});

test('a photo of a ticket shows its result', async ({ page }) => {
  const { serial } = await sellPaperTicket(EXACT_FOUR_ORDER);
  const buffer = await sharp(Buffer.from(await getReceipt(serial)), { density: 200 })
    .rotate(12)
    .jpeg()
    .toBuffer();
  await page.goto('/scan');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Photo' }).click();
  await (await fileChooser).setFiles({ name: 'ticket.jpg', mimeType: 'image/jpeg', buffer });

  await expect(getHeading(page, 'Draw not yet held')).toBeVisible();
});

test('the typed serial of an online ticket is not recognised', async ({ page }) => {
  const { serial } = await buyTicket(await createPlayer(), EXACT_FOUR_ORDER);
  await page.goto('/scan/enter');

  await page.getByRole('textbox', { name: 'Ticket number' }).fill(serial);
  await page.getByRole('button', { name: 'Check ticket' }).click();

  await expect(getHeading(page, 'Ticket not recognised')).toBeVisible();
});

test('a scan made offline survives a restart and is checked on reconnect', async ({ page }) => {
  const { serial } = await sellSettledTicket(WINNING_ORDER);
  await page.goto('/scan');
  await goOffline(page);
  await showTicketToCamera(page, serial);
  await expect(getRow(page, /We couldn’t check this ticket yet/)).toBeVisible();
  await page.goto('/scans');
  await expect(getRow(page, /We couldn’t check this ticket yet/)).toBeVisible();

  await goOnline(page);

  await expect(getRow(page, /Winner.*\$60\.80/)).toBeVisible();
});

test('an open result updates when its draw is settled', async ({ page }) => {
  const { serial } = await sellPaperTicket(WINNING_ORDER);
  await page.goto(`/scans/${serial}`);
  await expect(getHeading(page, 'Draw not yet held')).toBeVisible();

  await runDraw('main', MAIN_RESULT);

  await expect(getHeading(page, 'This ticket won')).toBeVisible();
});

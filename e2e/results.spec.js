import { buyTicket, expect, goOffline, runDraw, test, waitForPersistedCache } from './support';

const MAIN_OUTCOME = { result: [22, 3, 40, 14, 31, 9], extraBall: 18, bonusBall: 7 };
const THREE_MATCH_LINES = [{ numbers: [3, 11, 14, 25, 33, 40] }];
const REPLAY_TIMEOUT_MS = 30_000;

test('acceptance check 8: the virtual draw replays the official result and highlights 3 matches', async ({
  page,
  signInNewPlayer,
}) => {
  await buyTicket(await signInNewPlayer(), { lines: THREE_MATCH_LINES });
  await runDraw('main', MAIN_OUTCOME);
  await page.goto('/tickets');

  await page.getByRole('button', { name: /Ready to watch/ }).click();
  await page.getByRole('button', { name: 'Watch virtual draw' }).click();

  // The last ball is shown briefly, and waitForSelector polls more often than an assertion does.
  await page.waitForSelector('[aria-label="Balls drawn: 22, 3, 40, 14, 31, 9, 18, 7"]', {
    timeout: REPLAY_TIMEOUT_MS,
  });
  await expect(page.getByRole('heading', { name: 'You won' })).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Winning numbers: 22, 3, 40, 14, 31, 9. Extra 18' }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /^Line A.*Matched 3, 14, 40$/ })).toBeVisible();
});

test('a skipped result stays revealed after a restart', async ({ page, signInNewPlayer }) => {
  const ticket = await buyTicket(await signInNewPlayer(), { lines: THREE_MATCH_LINES });
  await runDraw('main', MAIN_OUTCOME);
  await page.goto(`/tickets/${ticket.id}`);

  await page.getByRole('button', { name: 'Skip to my result' }).click();
  await page.goto('/tickets');

  await expect(page.getByRole('button', { name: /Winner\. Won \$2\.80/ })).toBeVisible();
});

test('a guest opens a cached draw offline after a restart', async ({ page }) => {
  const draw = await runDraw('target', { result: [0, 4, 1, 9, 8, 8] });
  await page.goto('/results?game=target');
  const drawButton = page.getByRole('button', { name: `Draw ${draw.number}` });
  await expect(drawButton).toBeVisible();
  await waitForPersistedCache(page, '["draws","list","target"]');

  await goOffline(page);
  await page.reload();
  await drawButton.click();

  await expect(page.getByRole('img', { name: 'Winning numbers: 0, 4, 1, 9, 8, 8' })).toBeVisible();
  await expect(page.getByText('Division 6')).toBeVisible();
  await expect(page.getByText(/offline/).last()).toBeVisible();
});

import {
  expect,
  failRequests,
  goOffline,
  guestApi,
  stallRequests,
  stubResponse,
  test,
} from '../support';

const GAME_NAMES = { bonus: 'Bonus Ball', order: 'Exact Four', keno: 'Keno', target: 'Target' };

const selectTab = (page, name) => page.getByRole('tab', { name }).click();
const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible();
const getFirstDraw = (page) => page.getByRole('button', { name: /Draw \d+/ }).first();

test('each game', async ({ page, captureScreen }) => {
  await page.goto('/results');
  for (const [game, name] of Object.entries({ main: 'Big Six', ...GAME_NAMES })) {
    await selectTab(page, name);
    await expect(getFirstDraw(page)).toBeVisible();
    await captureScreen(`results-${game}`);

    await getFirstDraw(page).click();
    await waitForText(page, 'Total won');
    await captureScreen(`draw-${game}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await goOffline(page);
  await waitForText(page, /offline/);
  await captureScreen('results-offline');
});

test('list states', async ({ page, captureScreen }) => {
  await stallRequests(page, '/draws');
  await page.goto('/results');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen('results-loading');

  await failRequests(page, '/draws');
  await selectTab(page, 'Keno');
  await waitForText(page, 'We couldn’t load the results');
  await captureScreen('results-error');

  await stubResponse(page, '/draws', { items: [], nextCursor: null });
  await selectTab(page, 'Target');
  await waitForText(page, 'No results yet');
  await captureScreen('results-empty');
});

test('draw states', async ({ page, captureScreen }) => {
  const { items } = await guestApi.get('/games');
  const { latestDraw, nextDraw } = items.find(({ code }) => code === 'bonus');
  const path = `/draws/${latestDraw.id}`;

  const dividends = latestDraw.dividends.map((dividend, index) => ({
    ...dividend,
    ...(index === 0 && { amountCents: 5_000_000_000 }),
    winners: [1, 9, 212, 540, 8_733, 11_204, 118_960][index],
  }));
  await stubResponse(page, path, { ...latestDraw, jackpotCents: 5_000_000_000, dividends });
  await page.goto(`/results/${latestDraw.id}`);
  await waitForText(page, '$50 million jackpot won');
  await captureScreen('draw-jackpot-won');

  await stubResponse(page, path, { ...latestDraw, status: 'drawn', dividends: [] });
  await page.reload();
  await waitForText(page, 'Prizes are being calculated');
  await captureScreen('draw-settling');

  await page.goto(`/results/${nextDraw.id}`);
  await waitForText(page, 'No result yet');
  await captureScreen('draw-not-drawn');

  await page.goto('/results/main-999999');
  await waitForText(page, 'We couldn’t find that draw');
  await captureScreen('draw-not-found');
});

import { expect, failRequests, goOffline, stallRequests, test } from '../support';
import { buyInstantPlay, FIRST_SPOT_STROKE, scratchThrough } from '../support/instant';

const getButton = (page, name) => page.getByRole('button', { name });

async function openPlay(page, player, gameId, prizeCents) {
  const play = await buyInstantPlay(player, gameId, prizeCents);
  await page.goto(`/instant/plays/${play.id}`);
  await expect(getButton(page, 'Reveal all')).toBeVisible();
  return play;
}

async function revealAll(page) {
  await getButton(page, 'Reveal all').click();
  await expect(getButton(page, 'Done')).toBeVisible();
}

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('instant games as a guest', async ({ page, captureScreen }) => {
  await page.goto('/instant');
  await expect(getButton(page, /^Golden Bay/)).toBeVisible();
  await captureScreen('instant-games');
  await getButton(page, /^Southern Cross/).click();
  await captureScreen('instant-sheet-guest');
  await page.goto('/instant/plays/1');
  await expect(page.getByText('Sign in to see this game')).toBeVisible();
  await captureScreen('instant-play-guest');
});

test('instant games that do not load', async ({ page, signInNewPlayer, captureScreen }) => {
  await signInNewPlayer();
  await stallRequests(page, '/instant/games');
  await page.goto('/instant');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('instant-games-loading');
  await failRequests(page, '/instant/games');
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('instant-games-error');
  await stallRequests(page, '/instant/plays/1');
  await page.goto('/instant/plays/1');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('instant-play-loading');
  await page.goto('/instant/plays/999999');
  await expect(page.getByText('We couldn’t find this game')).toBeVisible();
  await captureScreen('instant-play-not-found');
});

test('match three', async ({ page, signInNewPlayer, captureScreen }) => {
  const player = await signInNewPlayer();
  await openPlay(page, player, 'paua-shells', 1000);
  for (const number of [1, 3, 5, 7]) await getButton(page, `Shell ${number}, closed`).click();
  await captureScreen('instant-match-playing');
  await revealAll(page);
  await captureScreen('instant-match-won');
  await getButton(page, 'Play again').click();
  await captureScreen('instant-sheet');
  await openPlay(page, player, 'paua-shells', 0);
  await revealAll(page);
  await captureScreen('instant-match-lost');
});

test('scratch', async ({ page, signInNewPlayer, captureScreen }) => {
  const player = await signInNewPlayer();
  await openPlay(page, player, 'golden-bay', 2000);
  await captureScreen('instant-scratch-ready');
  await scratchThrough(page, [...FIRST_SPOT_STROKE, [0.6, 0.4], [0.4, 0.55], [0.85, 0.6]]);
  await captureScreen('instant-scratch-playing');
  await goOffline(page);
  await revealAll(page);
  await captureScreen('instant-scratch-won-offline');
  await getButton(page, 'Play again').click();
  await captureScreen('instant-sheet-offline');
});

test('prize to claim in person', async ({ page, signInNewPlayer, captureScreen }) => {
  await openPlay(page, await signInNewPlayer(), 'golden-bay', 2_500_000);
  await revealAll(page);
  await captureScreen('instant-claim-in-person');
});

test('wheel', async ({ page, signInNewPlayer, captureScreen }) => {
  const player = await signInNewPlayer();
  await openPlay(page, player, 'southern-cross', 10_000);
  await captureScreen('instant-wheel-ready');
  await getButton(page, 'Spin the wheel').click();
  await captureScreen('instant-wheel-star');
  await getButton(page, 'Spin the star wheel').click();
  await captureScreen('instant-wheel-won');
  await openPlay(page, player, 'southern-cross', 100);
  await revealAll(page);
  await captureScreen('instant-wheel-money-back');
});

test('plays in My tickets', async ({ page, signInNewPlayer, captureScreen }) => {
  const player = await signInNewPlayer({ balanceCents: 5000 });
  await page.goto('/tickets');
  await page.getByRole('tab', { name: 'Instant' }).click();
  await expect(page.getByText('No instant games yet')).toBeVisible();
  await captureScreen('instant-plays-empty');
  for (const [gameId, prizeCents] of [
    ['southern-cross', 0],
    ['southern-cross', 100],
    ['golden-bay', 2_500_000],
    ['golden-bay', 2000],
  ]) {
    const play = await buyInstantPlay(player, gameId, prizeCents);
    await player.api.post(`/instant/plays/${play.id}/reveal`);
  }
  await buyInstantPlay(player, 'paua-shells', 1000);
  await page.reload();
  await expect(getButton(page, /Finish game/)).toBeVisible();
  await captureScreen('instant-plays-unfinished');
  await page.getByRole('tab', { name: 'Instant' }).click();
  await expect(getButton(page, /No prize/)).toBeVisible();
  await captureScreen('instant-plays');
});

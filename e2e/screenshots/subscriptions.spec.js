import {
  buyTicket,
  expect,
  failRequests,
  goOffline,
  runDraw,
  stallRequests,
  stubResponse,
  test,
  waitForPersistedCache,
} from '../support';
import { getButton } from '../support/play';
import { createSubscription } from '../support/subscriptions';

const FAMILY_PLAN = {
  withBonus: true,
  lines: [
    { numbers: [3, 9, 14, 22, 27, 35], bonus: 7 },
    { numbers: [1, 8, 17, 22, 31, 38], bonus: 4 },
    { numbers: [5, 12, 19, 26, 28, 36], bonus: 9 },
  ],
};
const KENO_PLAN = {
  game: 'keno',
  lines: [{ numbers: [6, 21, 44, 58, 73] }],
  frequency: 'weekly',
  weekday: 'Wed',
  closeTime: '18:00',
};
const LOSING_RESULT = { result: [2, 4, 6, 7, 10, 11], extraBall: 13 };

test('Subscriptions without data', async ({ page, captureScreen, signInNewPlayer }) => {
  await page.goto('/subscriptions');
  await expect(getButton(page, 'Create an account')).toBeVisible();
  await captureScreen('subscriptions-guest');

  await signInNewPlayer();
  await page.reload();
  await expect(page.getByText('No subscriptions yet')).toBeVisible();
  await captureScreen('subscriptions-empty');

  await stallRequests(page, '/subscriptions');
  await page.getByRole('tab', { name: 'Cancelled' }).click();
  await captureScreen('subscriptions-loading');

  await failRequests(page, '/subscriptions');
  await page.reload();
  await page.getByRole('tab', { name: 'Cancelled' }).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('subscriptions-error');

  await page.goto('/subscriptions/999999');
  await expect(getButton(page, 'See my subscriptions')).toBeVisible();
  await captureScreen('subscription-not-found');
});

test('Subscriptions', async ({ page, captureScreen, signInNewPlayer }) => {
  const player = await signInNewPlayer({ balanceCents: 1100 });
  const keno = await createSubscription(player, KENO_PLAN);
  await player.api.post(`/subscriptions/${keno.id}/pause`);
  const { id } = await createSubscription(player, FAMILY_PLAN);
  await runDraw('main', LOSING_RESULT);
  await runDraw('main', LOSING_RESULT);
  await page.goto('/subscriptions');
  await expect(page.getByText('Each week')).toBeVisible();
  await captureScreen('subscriptions');

  await page.goto(`/subscriptions/${id}`);
  await expect(page.getByText(/Results ready/)).toBeVisible();
  await captureScreen('subscription');

  await runDraw('main', LOSING_RESULT);
  await expect(getButton(page, 'Top up')).toBeVisible();
  await captureScreen('subscription-short-of-funds');

  await page.goto('/subscriptions');
  await expect(page.getByText('Not enough funds')).toBeVisible();
  await waitForPersistedCache(page, 'weeklyCostCents');
  await goOffline(page);
  await expect(page.getByText(/^Last updated/).last()).toBeVisible();
  await captureScreen('subscriptions-offline');
});

test('Stopped subscriptions', async ({ page, captureScreen, signInNewPlayer }) => {
  const player = await signInNewPlayer();
  const subscription = await createSubscription(player, KENO_PLAN);
  const path = `/subscriptions/${subscription.id}`;
  await player.api.post(`${path}/pause`);
  await page.goto(path);
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen('subscription-paused');

  await getButton(page, 'Cancel subscription').click();
  await captureScreen('subscription-cancel-dialog');

  await getButton(page, 'Yes, cancel it').click();
  await expect(getButton(page, 'Subscribe again')).toBeVisible();
  await captureScreen('subscription-cancelled');

  const nextDraw = { ...subscription.nextDraw, opensAt: null };
  await stubResponse(page, path, { ...subscription, nextDraw, refusal: 'weekly_limit_exceeded' });
  await page.reload();
  await expect(getButton(page, 'See Safer play')).toBeVisible();
  await captureScreen('subscription-weekly-limit');

  const excluded = { status: 'paused', refusal: 'self_excluded', nextDraw: null };
  await stubResponse(page, path, { ...subscription, ...excluded });
  await stubResponse(page, '/me', { ...(await player.api.get('/me')), status: 'selfExcluded' });
  await page.reload();
  await expect(page.getByText(/during your break/)).toBeVisible();
  await captureScreen('subscription-self-excluded');
});

test('New subscription', async ({ page, captureScreen, signInNewPlayer }) => {
  const player = await signInNewPlayer({ balanceCents: 500 });
  await buyTicket(player, FAMILY_PLAN);
  await createSubscription(player, FAMILY_PLAN);
  await page.goto('/subscribe');
  await expect(page.getByText(/28 draws a week/)).toBeVisible();
  await captureScreen('subscription-new-source');

  await getButton(page, 'From a ticket').click();
  await expect(page.getByText(/^3 lines/)).toBeVisible();
  await captureScreen('subscription-new-ticket-picker');

  await page.getByText(/^3 lines/).click();
  await expect(page.getByText('How often')).toBeVisible();
  await captureScreen('subscription-new');

  await getButton(page, 'Subscribe for $4.50 a draw').click();
  await expect(getButton(page, 'See it')).toBeVisible();
  await page.getByText(/^You have \$0\.50/).scrollIntoViewIfNeeded();
  await captureScreen('subscription-new-duplicate');

  await page.goto('/subscribe/keno');
  await page.getByRole('radio', { name: 'Once a week' }).click();
  await getButton(page, 'Subscribe').click();
  await captureScreen('subscription-new-weekly-without-lines');
});

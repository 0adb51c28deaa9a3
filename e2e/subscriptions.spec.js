import { buyTicket, expect, runDraw, test } from './support';
import { getButton } from './support/play';
import { createSubscription, listDevicePushes, tapNotification } from './support/subscriptions';

test('acceptance check 7: a subscription short of funds says so and sends a push', async ({
  page,
  signInNewPlayer,
}) => {
  await signInNewPlayer({ balanceCents: 0 });
  await page.goto('/subscriptions');
  await getButton(page, 'New subscription').click();
  await page.getByRole('button', { name: /^Big Six/ }).click();
  await getButton(page, 'Quick pick several lines').click();
  await getButton(page, 'Add 4 lines').click();
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/push-device') && response.status() === 204,
  );
  await getButton(page, 'Subscribe for $2.80 a draw').click();
  await registration;
  await getButton(page, 'Back').last().click();
  await expect(page.getByRole('button', { name: /Every draw\. Active/ })).toBeVisible();

  await runDraw('main');

  await expect(page.getByRole('button', { name: /Every draw\. Not enough funds/ })).toBeVisible();
  const pushes = await listDevicePushes(page);
  expect(pushes.map(({ title }) => title)).toEqual([
    'Not enough funds for your Big Six subscription',
  ]);
  await tapNotification(page, pushes[0].data);
  await expect(page.getByText('Your next ticket isn’t bought yet')).toBeVisible();
});

test('a subscription buys a ticket when its draw opens, and none while paused', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer({ balanceCents: 2000 });
  const { id } = await createSubscription(player);
  await runDraw('main');
  await page.goto(`/subscriptions/${id}`);
  await expect(page.getByText('Tickets bought (1)')).toBeVisible();

  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await runDraw('main');

  expect((await player.api.get('/tickets')).items).toHaveLength(1);
});

test('the bell leads to a results message, and the message to its ticket', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer();
  const ticket = await buyTicket(player, { game: 'keno', lines: [{ numbers: [6, 21, 44] }] });
  await runDraw('keno');
  await page.goto('/');

  await getButton(page, 'Inbox, 1 unread').click();
  await page.getByRole('button', { name: /Your Keno results are ready/ }).click();

  await expect(page).toHaveURL(`/tickets/${ticket.id}`);
});

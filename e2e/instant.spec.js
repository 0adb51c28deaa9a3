import { expect, test } from './support';
import { buyInstantPlay, FIRST_SPOT_STROKE, scratchThrough } from './support/instant';

const getButton = (page, name) => page.getByRole('button', { name });

test('a reload mid-reveal keeps the outcome, with one debit', async ({ page, signInNewPlayer }) => {
  const player = await signInNewPlayer({ balanceCents: 2000 });
  await page.goto('/instant');
  await getButton(page, /^Pāua Shells/).click();
  const purchaseResponse = page.waitForResponse(
    (response) => response.url().endsWith('/instant/play') && response.status() === 201,
  );
  await getButton(page, 'Play for $2.00').click();
  const { cells } = (await (await purchaseResponse).json()).outcome;
  const expectedLabels = cells.map(
    ({ amountCents }, index) => `Shell ${index + 1}, $${(amountCents / 100).toLocaleString('en')}`,
  );
  await getButton(page, 'Shell 5, closed').click();
  await expect(getButton(page, expectedLabels[4])).toBeVisible();

  await page.reload();

  await expect(getButton(page, expectedLabels[4])).toBeVisible();
  await expect(getButton(page, /closed$/)).toHaveCount(8);
  await getButton(page, 'Reveal all').click();
  for (const label of expectedLabels) await expect(getButton(page, label)).toBeVisible();
  const { items } = await player.api.get('/wallet/transactions');
  expect(items.filter(({ type }) => type === 'purchase')).toMatchObject([{ amountCents: -200 }]);
});

test('a win stays out of the wallet until its reveal ends', async ({ page, signInNewPlayer }) => {
  const player = await signInNewPlayer({ balanceCents: 2000 });
  await buyInstantPlay(player, 'southern-cross', 200);

  await page.goto('/tickets');
  await getButton(page, 'Wallet, $19.00').click();
  await expect(page.getByText('−$1.00')).toBeVisible();
  await expect(page.getByText('+$2.00')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await getButton(page, /^Southern Cross. Finish game/).click();
  await getButton(page, 'Spin the wheel').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Wallet, $21.00').click();
  await expect(page.getByText('+$2.00')).toBeVisible();
});

test('scratching uncovers only the spot under the finger', async ({ page, signInNewPlayer }) => {
  const play = await buyInstantPlay(await signInNewPlayer(), 'golden-bay', 0);
  await page.goto(`/instant/plays/${play.id}`);

  await scratchThrough(page, FIRST_SPOT_STROKE);

  await expect(getButton(page, 'Spot 1, covered')).toHaveCount(0);
  await expect(getButton(page, /covered$/)).toHaveCount(8);
});

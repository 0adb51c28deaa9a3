import {
  dropPurchaseResponses,
  expect,
  failKeyResolution,
  goOffline,
  reviewQuickPick,
  stubResponse,
  test,
} from '../support';

const GATE_REASONS = [
  'location_not_requested',
  'location_denied',
  'location_blocked',
  'location_services_off',
  'location_unavailable',
  'location_mocked',
  'outside_new_zealand',
  'server_unreachable',
];

const REFUSALS = [
  [402, 'insufficient_funds', { costCents: 1500, availableCents: 100, shortfallCents: 1400 }],
  [403, 'weekly_limit_exceeded', { costCents: 1500, spentCents: 14200, limitCents: 15000 }],
  [403, 'unverified', {}],
  [403, 'self_excluded', { selfExcludedUntil: '2027-07-10T13:00:00Z' }],
  [409, 'sales_suspended', { game: 'main' }],
  [502, 'bad_gateway', {}],
];

const toFileName = (code) => code.replace('location_', '').replaceAll('_', '-');

test('location gate', async ({ page, captureScreen }) => {
  for (const reason of GATE_REASONS) {
    await page.goto(`/location?reason=${reason}`);
    await expect(page.getByText('Location check')).toBeVisible();
    await captureScreen(`location-gate-${toFileName(reason)}`);
  }
});

test('refusals', async ({ page, signInNewPlayer, captureScreen }) => {
  await signInNewPlayer();
  const buyButton = await reviewQuickPick(page);
  const dialog = page.getByRole('dialog');

  for (const [status, code, details] of REFUSALS) {
    await stubResponse(page, '/tickets', { code, message: code, details }, status);
    await buyButton.click();
    await expect(dialog).toBeVisible();
    await captureScreen(`spend-${toFileName(code)}`);
    await dialog.getByRole('button').last().click();
  }

  await goOffline(page);
  await buyButton.click();
  await expect(dialog).toBeVisible();
  await captureScreen('spend-offline');
});

test('lost response', async ({ page, signInNewPlayer, captureScreen }) => {
  await signInNewPlayer();
  const buyButton = await reviewQuickPick(page);
  await dropPurchaseResponses(page);
  await failKeyResolution(page);

  await buyButton.click();
  await expect(page.getByText('We’re checking what happened')).toBeVisible();
  await captureScreen('spend-outcome-unknown');

  await page.unrouteAll();
  await expect(page.getByText('Your ticket was bought')).toBeVisible();
  await captureScreen('spend-recovered');
});

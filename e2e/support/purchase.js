import { API_URL } from './environment';

/** Opens Confirm with one quick-picked Big Six line, and returns its Buy button. */
export async function reviewQuickPick(page) {
  await page.goto('/buy/main');
  await page.getByRole('button', { name: 'Quick pick', exact: true }).click();
  await page.getByRole('button', { name: 'Pick again' }).waitFor();
  await page.getByRole('button', { name: 'Review ticket' }).click();
  return page.getByRole('button', { name: /^Buy for/ });
}

/** Lets each purchase reach the server, and drops its response. */
export function dropPurchaseResponses(page) {
  return page.route(`${API_URL}/tickets`, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort('connectionreset');
  });
}

export function failKeyResolution(page) {
  return page.route(`${API_URL}/idempotency-keys/**`, (route) => route.abort('connectionfailed'));
}

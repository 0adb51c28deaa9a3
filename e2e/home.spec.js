import { expect, stallRequests, test, waitForPersistedCache } from './support';
import { API_URL } from './support/environment';
import { getButton } from './support/play';

// Timers send these, not Home: the connectivity probe and the first launch's delayed store prefetch.
const BACKGROUND_PATHS = ['/health', '/stores'];

test('Home loads with at most 4 requests, none waiting for another', async ({
  page,
  signInNewPlayer,
}) => {
  await signInNewPlayer();
  // A live event, such as another test's draw settling, would add refetches.
  await page.routeWebSocket(/socket\.io/, () => {});
  const paths = [];
  const heldRoutes = [];
  let isHolding = true;
  await page.route(
    (url) => url.origin === API_URL && !BACKGROUND_PATHS.includes(url.pathname),
    (route) => {
      paths.push(new URL(route.request().url()).pathname);
      return isHolding ? heldRoutes.push(route) : route.continue();
    },
  );
  await page.goto('/');
  await expect.poll(() => paths).toEqual(expect.arrayContaining(['/games', '/wallet', '/me']));
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  const firstRoundPaths = [...paths];

  isHolding = false;
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await expect(getButton(page, 'Play now')).toBeVisible();
  await expect(getButton(page, 'Wallet, $20.00')).toBeVisible();

  expect(paths).toEqual(firstRoundPaths);
  expect(paths.length).toBeLessThanOrEqual(4);
});

test('Home draws from the cache before the network answers', async ({ page }) => {
  await page.goto('/');
  await waitForPersistedCache(page, 'upcomingDraws');
  await stallRequests(page, '/games');

  await page.reload();

  await expect(getButton(page, 'Play now')).toBeVisible();
});

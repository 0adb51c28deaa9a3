import {
  expect,
  failRequests,
  goOffline,
  setLocation,
  test,
  waitForPersistedCache,
} from './support';

const getStoreCards = (page, town) => page.getByRole('button', { name: new RegExp(`, ${town}`) });

test('acceptance check 10: offline, Stores shows the cached list with a notice', async ({
  page,
}) => {
  await page.goto('/');
  await waitForPersistedCache(page, 'Taupō');
  await goOffline(page);

  await page.getByRole('button', { name: 'Stores' }).click();

  await expect(page.getByText(/You.re offline/).last()).toBeVisible();
  await expect(getStoreCards(page, 'Wellington').first()).toBeVisible();
});

test('acceptance check 10: the list survives a failed refetch and a cold start offline', async ({
  page,
}) => {
  await page.goto('/stores');
  await waitForPersistedCache(page, 'Taupō');
  await failRequests(page, '/stores');
  await page.reload();
  await expect(page.getByText(/We couldn.t refresh this/)).toBeVisible();
  await waitForPersistedCache(page, 'network_error');
  await goOffline(page);

  await page.reload();

  await expect(page.getByText(/You.re offline/).last()).toBeVisible();
  await expect(getStoreCards(page, 'Wellington').first()).toBeVisible();
});

test('a guest without location finds a store by town and sees its hours', async ({ page }) => {
  await setLocation(page, { permission: 'blocked' });
  await page.goto('/stores');

  await page.getByLabel('Town or suburb').fill('taupo');
  await getStoreCards(page, 'Taupō').first().click();

  await expect(page.getByRole('heading', { name: 'Opening hours' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
});

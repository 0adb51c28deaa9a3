import {
  expect,
  failRequests,
  goOffline,
  guestApi,
  setLocation,
  stallRequests,
  stubResponse,
  test,
} from '../support';
import { getButton } from '../support/play';

const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible();

test('stores near the player', async ({ page, captureScreen }) => {
  await page.goto('/stores');
  await waitForText(page, 'Nearest to you');
  await captureScreen('stores');
  await page
    .getByRole('button', { name: /, Wellington/ })
    .first()
    .click();
  await waitForText(page, 'Opening hours');
  await captureScreen('store-detail');
  await page.goBack();
  await goOffline(page);
  await waitForText(page, /You.re offline/);
  await captureScreen('stores-offline');
  await getButton(page, 'Map').click();
  await waitForText(page, 'The map may not load, but the list works.');
  await captureScreen('stores-map-offline');
});

test('stores without location', async ({ page, captureScreen }) => {
  await setLocation(page, { permission: 'undetermined' });
  await page.goto('/stores');
  await waitForText(page, 'See the nearest stores first');
  await captureScreen('stores-no-location');
  await getButton(page, 'Map').click();
  await expect(getButton(page, 'Zoom out')).toBeVisible();
  await captureScreen('stores-map');
  await page.getByLabel('Town or suburb').fill('raglan');
  const { items } = await guestApi.get('/stores');
  await getButton(page, items.find(({ town }) => town === 'Raglan').name).click();
  await waitForText(page, /, Raglan/);
  await captureScreen('stores-map-selected');
  await getButton(page, 'List').click();
  await page.getByLabel('Town or suburb').fill('taupo');
  await waitForText(page, /stores found/);
  await captureScreen('stores-town');
  await page.getByLabel('Town or suburb').fill('Sydney');
  await waitForText(page, 'No stores in “Sydney”');
  await captureScreen('stores-no-match');
});

test('stores with location blocked and no map key', async ({ page, captureScreen }) => {
  await setLocation(page, { permission: 'blocked' });
  await page.evaluate(() => localStorage.setItem('fantail.dev.map', 'noKey'));
  await page.goto('/stores');
  await waitForText(page, 'Location is off for Fantail');
  await captureScreen('stores-location-blocked');
  await getButton(page, 'Map').click();
  await waitForText(page, 'The map isn’t available');
  await captureScreen('stores-map-unavailable');
});

test('stores with a map that does not load', async ({ page, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('fantail.dev.map', 'noTiles'));
  await page.goto('/stores');
  await getButton(page, 'Map').click();
  await waitForText(page, 'The map isn’t loading');
  await captureScreen('stores-map-failed');
});

test('stores without content', async ({ page, captureScreen }) => {
  await stallRequests(page, '/stores');
  await page.goto('/stores');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen('stores-loading');
  await failRequests(page, '/stores');
  await page.reload();
  await waitForText(page, 'We couldn’t load the stores');
  await captureScreen('stores-error');
  await stubResponse(page, '/stores', { items: [], nextCursor: null });
  await page.reload();
  await waitForText(page, 'No stores are listed yet');
  await captureScreen('stores-empty');
  await page.goto('/stores/1');
  await waitForText(page, 'This store is no longer listed');
  await captureScreen('store-not-listed');
});

import { createPlayer, expect, guestApi, test } from './support';
import {
  createFavourite,
  enterStoreCode,
  sellQuotedTicket,
  SIMULATOR_URL,
} from './support/favourites';
import { readQrCode } from './support/qrReader';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getPaper = (page) => page.getByRole('region', { name: 'Paper ticket' });

async function openSimulator(page) {
  await page.goto(SIMULATOR_URL);
  await page.getByText('Harbour Books, Dunedin').waitFor();
}

async function sellFavourite(page) {
  const { storeCode } = await createFavourite(await createPlayer());
  await openSimulator(page);
  await enterStoreCode(page, storeCode);
  await sellQuotedTicket(page);
  return page.getByLabel('Serial').inputValue();
}

function pasteFile(page, buffer, type) {
  return page.evaluate(
    (file) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File([new Uint8Array(file.bytes)], 'pasted', file));
      document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    },
    { bytes: [...buffer], type },
  );
}

test('a pasted screenshot of Show in store is quoted', async ({ page, signInNewPlayer }) => {
  const { id } = await createFavourite(await signInNewPlayer());
  await page.goto(`/favourites/show/${id}`);
  await page.getByRole('img', { name: 'Store code' }).waitFor();
  const screenshot = await page.screenshot();
  await openSimulator(page);

  await pasteFile(page, screenshot, 'image/png');

  await expect(page.getByText("Nan's Whānau")).toBeVisible();
});

test('a pasted file that is not an image is explained', async ({ page }) => {
  await openSimulator(page);

  await pasteFile(page, Buffer.from('Not an image'), 'text/plain');

  await expect(page.getByText('There’s no readable code in that image.')).toBeVisible();
});

test('Cancel ticket cancels the sale', async ({ page }) => {
  const serial = await sellFavourite(page);

  await getButton(page, 'Cancel ticket').click();

  await expect(page.getByText('Cancelled. Refund $6.00 to the customer.')).toBeVisible();
  expect((await guestApi.post('/tickets/scan', { serial })).outcome).toBe('cancelled');
});

test('the printed page is only the paper ticket, with a readable code', async ({ page }) => {
  const serial = await sellFavourite(page);

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('button')).toHaveCount(0);
  expect(await readQrCode(await page.screenshot({ animations: 'disabled' }))).toBe(serial);
});

test('a listed ticket is reprinted', async ({ page }) => {
  const serial = await sellFavourite(page);
  await openSimulator(page);

  await page
    .getByRole('button', { name: `ends ${serial.slice(-4)}` })
    .first()
    .click();

  await expect(getPaper(page)).toContainText("Nan's Whānau");
  await expect(page.getByLabel('Serial')).toHaveValue(serial);
});

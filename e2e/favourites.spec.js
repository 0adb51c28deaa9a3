import { readFile } from 'node:fs/promises';
import {
  createPlayer,
  expect,
  getReceipt,
  goOffline,
  goOnline,
  installCamera,
  runDraw,
  showToCamera,
  test,
  waitForPersistedCache,
} from './support';
import {
  createFavourite,
  enterStoreCode,
  FAMILY_FAVOURITE,
  LARGEST_FAVOURITE,
  sellQuotedTicket,
  sellStoreCode,
  SIMULATOR_URL,
} from './support/favourites';
import { readQrCode } from './support/qrReader';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getStoreCode = (page) => page.getByRole('img', { name: 'Store code' });

test('a named favourite goes from an offline phone to a paper ticket that scans as a winner', async ({
  page,
  context,
  signInNewPlayer,
}) => {
  await installCamera(page);
  await signInNewPlayer();

  await test.step('create the favourite', async () => {
    await page.goto('/favourites');
    await getButton(page, 'New favourite').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Big Six/ })
      .click();
    await page.getByLabel('Name on the ticket').fill('Nan\u2019s Wh\u0101nau');
    await getButton(page, 'Add line').click();
    for (const number of [3, 9, 14, 22, 27, 35]) {
      await page.getByRole('checkbox', { name: `Number ${number}`, exact: true }).click();
    }
    await getButton(page, 'Done').click();
    await getButton(page, 'Save favourite').click();
    await waitForPersistedCache(page, 'FANTAIL1');
  });

  const storeCode = await test.step('show it after a cold start offline', async () => {
    await goOffline(page);
    await page.goto('/favourites');
    await getButton(page, "Show in store: Nan's Whānau").click();
    await expect(getStoreCode(page)).toBeInViewport({ ratio: 1 });
    return readQrCode(await page.screenshot());
  });

  const paperImage = await test.step('sell and print it', async () => {
    const simulator = await context.newPage();
    await simulator.goto(SIMULATOR_URL);
    await enterStoreCode(simulator, storeCode);
    const paper = await sellQuotedTicket(simulator);
    await expect(paper).toContainText("Nan's Whānau");
    await expect(paper).toContainText('A  03 09 14 22 27 35');
    const image = await paper.screenshot({ animations: 'disabled' });
    await simulator.close();
    return image;
  });

  await test.step('scan the paper after the draw', async () => {
    await runDraw('main', { result: [22, 3, 40, 14, 31, 9], extraBall: 18, bonusBall: 7 });
    await goOnline(page);
    await page.goto('/scan');
    const scanResponse = page.waitForResponse(
      (response) =>
        response.request().method() === 'POST' && response.url().endsWith('/tickets/scan'),
    );
    await showToCamera(page, paperImage);

    await expect(page.getByRole('button', { name: /Winner.*\$30\.00/ })).toBeVisible();
    expect(await (await scanResponse).text()).not.toMatch(/Nan|printName/);
  });
});

test('the largest store code is readable on the smallest phone', async ({
  page,
  signInNewPlayer,
}) => {
  const favourite = await createFavourite(await signInNewPlayer(), LARGEST_FAVOURITE);
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto(`/favourites/show/${favourite.id}`);

  await expect(getStoreCode(page)).toBeInViewport({ ratio: 1 });
  expect(await readQrCode(await page.screenshot())).toBe(favourite.storeCode);
});

test('a store can quote from the shared image', async ({ page, signInNewPlayer }) => {
  const { id } = await createFavourite(await signInNewPlayer());
  await page.goto(`/favourites/show/${id}`);
  const download = page.waitForEvent('download');
  await getButton(page, 'Share as an image').click();
  const buffer = await readFile(await (await download).path());

  await page.goto(SIMULATOR_URL);
  await page.getByText('Harbour Books, Dunedin').waitFor();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Open an image').click();
  await (await fileChooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });

  await expect(page.getByText("Nan's Whānau")).toBeVisible();
});

test('the simulator reads a phone by webcam, sells, draws and pays', async ({
  page,
  signInNewPlayer,
}) => {
  await installCamera(page);
  const { id } = await createFavourite(await signInNewPlayer(), {
    game: 'order',
    lines: [{ numbers: [12, 4, 29, 7] }],
  });
  await page.goto(`/favourites/show/${id}`);
  await getStoreCode(page).waitFor();
  const phoneImage = await page.screenshot();
  await page.goto(SIMULATOR_URL);

  await getButton(page, 'Use webcam').click();
  await showToCamera(page, phoneImage, { rotationDegrees: 12 });
  await sellQuotedTicket(page);
  await getButton(page, 'Run draw').click();
  await page.getByText(/is settled/).waitFor();
  await getButton(page, 'Pay prize').click();

  await expect(page.getByText('Pay the customer $70.00.')).toBeVisible();
});

for (const printName of ["Jo & Sam's #2", '<b>Jo</b> &amp; <i>']) {
  test(`the name ${printName} stays text in the quote and on the paper`, async ({ page }) => {
    const { storeCode } = await createFavourite(await createPlayer(), {
      ...FAMILY_FAVOURITE,
      printName,
    });
    await page.goto(SIMULATOR_URL);

    await enterStoreCode(page, storeCode);

    await expect(page.getByText(printName, { exact: true })).toBeVisible();
    await expect(
      (await sellQuotedTicket(page)).getByText(printName, { exact: true }),
    ).toBeVisible();
  });
}

test('twenty lines and the longest names fit the paper', async ({ page }) => {
  const player = await createPlayer();
  // Wide Latin, Han, Tamil and Arabic letters. A printer cannot reach the outer 4 mm (16 units).
  for (const letter of ['W', '\u{20bb7}', '\u0ba3', '\u0634']) {
    const { storeCode } = await createFavourite(player, {
      ...LARGEST_FAVOURITE,
      printName: letter.repeat(20),
    });
    const { serial } = await sellStoreCode(storeCode);
    await page.setContent(await getReceipt(serial));

    const overflowingTexts = await page.locator('svg').evaluate((svg) => {
      const { width, height } = svg.viewBox.baseVal;
      const isOutside = (box) =>
        box.x < 16 || box.x + box.width > width - 16 || box.y + box.height > height;
      return [...svg.querySelectorAll('text')]
        .filter((text) => isOutside(text.getBBox()))
        .map((text) => text.textContent);
    });

    expect(overflowingTexts).toEqual([]);
  }
});

import path from 'node:path';
import { test } from '../support';
import { enterStoreCode, SIMULATOR_URL } from '../support/favourites';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots/simulator');

test.use({ viewport: { width: 1200, height: 900 } });

test('terminal simulator', async ({ page }) => {
  const clickButton = (name) => page.getByRole('button', { name }).click();
  const capturePage = (name) =>
    page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      fullPage: true,
      animations: 'disabled',
    });

  await page.goto(SIMULATOR_URL);
  await enterStoreCode(page, 'FANTAIL1DAMAGED');
  await page.getByText('The code didn’t read cleanly').waitFor();
  await capturePage('damaged-code');

  await clickButton('Use a sample code');
  await page.getByRole('button', { name: 'Sell ticket' }).waitFor();
  await capturePage('quote');

  await clickButton('Sell ticket');
  await page.getByText(/^Sold\./).waitFor();
  await clickButton('Run draw');
  await page.getByText(/is settled/).waitFor();
  await clickButton('Pay prize');
  await page.getByText(/Pay the customer/).waitFor();
  await capturePage('prize-paid');

  await page.setViewportSize({ width: 390, height: 844 });
  await capturePage('narrow');
});

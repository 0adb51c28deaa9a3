import { buildScanResult, buildWinningDraw, SERIAL } from '../../test/fixtures/scans';
import { buildLineResult } from '../../test/fixtures/tickets';
import { expect, installCamera, stubResponse, test } from '../support';

const PRIZE_CENTS = 5_100_000_000;

test('a $50 million paper ticket', async ({ page, captureScreen }) => {
  const lineResult = buildLineResult({
    matchedIndexes: [0, 1, 2, 3, 4, 5],
    bonusMatched: true,
    division: 1,
    prizeCents: PRIZE_CENTS,
  });
  const draw = buildWinningDraw({
    lines: [lineResult],
    prizeCents: PRIZE_CENTS,
    prizeStatus: 'claim_in_person',
  });
  const lines = [{ numbers: [3, 9, 14, 22, 31, 40], bonus: 7 }];
  const result = buildScanResult('winner', { lines, withBonus: true, draws: [draw] });
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await installCamera(page);
  await stubResponse(page, '/tickets/scan', result);

  await page.goto('/scan');
  await clickButton('Type it in');
  await page.getByRole('textbox', { name: 'Ticket number' }).fill(SERIAL);
  await clickButton('Check ticket');
  await expect(page.getByRole('heading', { name: 'This ticket won' })).toBeVisible();
  await captureScreen('scan-jackpot-result');

  await clickButton('How to claim');
  await expect(page.getByText('Your reference', { exact: true })).toBeVisible();
  await captureScreen('scan-jackpot-how-to-claim');

  await clickButton('Close');
  await clickButton('Scan another');
  await expect(page.getByRole('heading', { name: '1 ticket checked' })).toBeVisible();
  await captureScreen('scan-jackpot-list');

  await clickButton('Scan history');
  await expect(page.getByText('Unclaimed winnings')).toBeVisible();
  await captureScreen('scan-jackpot-history');
});

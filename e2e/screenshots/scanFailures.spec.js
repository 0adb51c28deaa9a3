import {
  expect,
  failRequests,
  getReceipt,
  installCamera,
  sellPaperTicket,
  showToCamera,
  stallRequests,
  stubResponse,
  test,
} from '../support';

const ORDER = { lines: [{ numbers: [4, 10, 15, 23, 29, 37] }] };

async function choosePhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Photo' }).click();
  await (await fileChooser).setFiles({ name: 'ticket.png', mimeType: 'image/png', buffer });
}

test.beforeEach(({ page }) => installCamera(page));

test('slow check, repeated ticket and damaged photo', async ({ page, captureScreen }) => {
  const { serial } = await sellPaperTicket(ORDER);
  await stallRequests(page, '/tickets/scan');
  await page.goto('/scan');
  await page.getByRole('button', { name: 'Type it in' }).click();
  await page.getByRole('textbox', { name: 'Ticket number' }).fill(serial);
  await page.getByRole('button', { name: 'Check ticket' }).click();
  await page.getByRole('button', { name: 'Scan another' }).click();

  await showToCamera(page, await getReceipt(serial), { scale: 1.1, offsetY: -0.22 });
  await expect(page.getByText('Already in your list')).toBeVisible();
  await captureScreen('scan-camera-repeated-ticket');

  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByText('We couldn’t read that photo')).toBeVisible();
  await captureScreen('scan-photo-unreadable');
});

test('result while loading and after a failure', async ({ page, captureScreen }) => {
  const { serial } = await sellPaperTicket(ORDER);
  await stallRequests(page, '/tickets/scan');
  await page.goto(`/scans/${serial}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('scan-result-loading');

  await failRequests(page, '/tickets/scan');
  await page.reload();
  await expect(page.getByText('We couldn’t check this ticket yet')).toBeVisible();
  await captureScreen('scan-result-could-not-check');
});

test('failed update of an earlier result', async ({ page, captureScreen }) => {
  const { serial } = await sellPaperTicket(ORDER);
  await page.goto(`/scans/${serial}`);
  await expect(page.getByText('Draw not yet held')).toBeVisible();

  await failRequests(page, '/tickets/scan');
  await page.reload();
  await expect(page.getByText('We couldn’t update this ticket')).toBeVisible();
  await captureScreen('scan-result-update-failed');
});

test('unrecognised ticket and unknown outcome', async ({ page, captureScreen }) => {
  const { serial } = await sellPaperTicket(ORDER);
  await page.goto('/scans/48210937551826047773');
  await expect(page.getByText('Ticket not recognised')).toBeVisible();

  await stubResponse(page, '/tickets/scan', { serial, outcome: 'under_review' });
  await page.goto(`/scans/${serial}`);
  await expect(page.getByText('Update Fantail')).toBeVisible();
  await captureScreen('scan-result-unknown-outcome');

  await page.goto('/scans');
  await expect(page.getByText('Check these numbers')).toBeVisible();
  await captureScreen('scan-history-unchecked');
});

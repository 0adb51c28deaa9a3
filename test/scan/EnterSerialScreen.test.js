import { screen } from '@testing-library/react-native';
import { buildScanResult, SERIAL } from '../fixtures/scans';
import { renderScreen, renderStack } from '../support/render';
import { answerWith, SCAN_ROUTE } from './support';

const findField = () => screen.findByLabelText('Ticket number');

function renderForm() {
  const api = { [SCAN_ROUTE]: answerWith(buildScanResult('winner')) };
  return renderScreen('EnterSerial', { api, isSignedIn: false });
}

async function submitText(text) {
  const context = await renderForm();
  await context.user.paste(await findField(), text);
  await context.user.press(screen.getByRole('button', { name: 'Check ticket' }));
  return context;
}

it('groups the digits in fours as they are typed', async () => {
  const { user } = await renderForm();

  await user.type(await findField(), '482109');

  expect(await findField()).toHaveDisplayValue('4821 09');
});

it.each([SERIAL, '4821 0937 5518 2604 7773', ' 4821-0937-5518-2604-7773\n'])(
  'checks the pasted text %p',
  async (text) => {
    await submitText(text);

    expect(await screen.findByRole('heading', { name: 'This ticket won' })).toBeOnTheScreen();
  },
);

it.each([
  ['', 'Enter the 20 digits printed under the barcode.'],
  ['4821 0937', 'A ticket number has 20 digits, and this has 8.'],
  [`${SERIAL}1`, 'A ticket number has 20 digits, and this has 21.'],
  ['48210937551826047774', 'Ticket not recognised. Check each digit for a typo.'],
])('names what is wrong with %p and sends nothing', async (text, expectedMessage) => {
  const { api } = await submitText(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests(SCAN_ROUTE)).toEqual([]);
});

it('asks before a typed number is discarded', async () => {
  const { user } = await renderStack([{ name: 'ScanHistory' }, { name: 'EnterSerial' }]);
  await user.type(await findField(), '4821');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard this number?')).toBeOnTheScreen();
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { refuseWith } from '../support/fakeApi';
import { renderStack } from '../support/render';
import {
  createFakeDatePicker,
  fillFields,
  pressButton,
  SIGNED_IN_RESPONSE,
  turnDatePicker,
} from './support';

function renderCreateAccount(handler = SIGNED_IN_RESPONSE, datePicker = createFakeDatePicker()) {
  return renderStack([{ name: 'Help' }, { name: 'CreateAccount' }], {
    isSignedIn: false,
    api: { 'POST /auth/register': handler },
    services: { datePicker },
  });
}

async function submitRegistration(user) {
  await fillFields(user, {
    'Full name': 'Aroha Ngata',
    'Mobile number': '+64 21 123 4567',
    Email: 'aroha@example.com',
    Password: 'a long password',
  });
  await turnDatePicker(user, '1988-04-12');
  await pressButton(user, 'Done');
  await user.press(screen.getByRole('checkbox'));
  await pressButton(user, 'Create account');
}

it('sends every field and closes without asking to discard', async () => {
  const { user, api, navigation } = await renderCreateAccount();

  await submitRegistration(user);

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Help'));
  expect(api.getRequests('POST /auth/register')[0].body).toEqual({
    name: 'Aroha Ngata',
    mobile: '+64 21 123 4567',
    email: 'aroha@example.com',
    password: 'a long password',
    dob: '1988-04-12',
    acceptedTerms: true,
  });
});

it('shows an error beside each missing field', async () => {
  const { user } = await renderCreateAccount();

  await pressButton(user, 'Create account');

  for (const message of [
    'Enter your full name.',
    'Enter your mobile number.',
    'Enter your email address.',
    'Choose a password.',
    'Choose your date of birth.',
    'Tick the box to accept the terms.',
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

it.each([
  ['under_age', 403, {}, /^Date of birth:/, /must be 18 or older/],
  ['email_taken', 409, {}, 'Email', /already an account/],
  [
    'validation_failed',
    422,
    { fields: { mobile: ['Invalid.'] } },
    'Mobile number',
    /New Zealand mobile/,
  ],
])('shows %s on its field', async (code, status, details, label, expectedMessage) => {
  const { user } = await renderCreateAccount(refuseWith(status, code, details));

  await submitRegistration(user);

  await screen.findByText(expectedMessage);
  expect(screen.getByLabelText(label).props.accessibilityHint).toMatch(expectedMessage);
});

it('takes the date straight from a picker that is its own dialog', async () => {
  const { user } = await renderCreateAccount(undefined, createFakeDatePicker({ isDialog: true }));

  await turnDatePicker(user, '1969-12-31');

  expect(
    await screen.findByRole('button', { name: 'Date of birth: 31 Dec 1969' }),
  ).toBeOnTheScreen();
});

it('keeps typed text while the terms are read', async () => {
  const { user, navigation } = await renderCreateAccount();
  await fillFields(user, { 'Full name': 'Aroha Ngata' });

  await pressButton(user, 'Terms of use');
  await screen.findByText('1. Who can play');
  act(() => navigation.goBack());

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Aroha Ngata');
});

it('asks before it discards typed text', async () => {
  const { user } = await renderCreateAccount();
  await fillFields(user, { 'Full name': 'Aroha Ngata' });

  await pressButton(user, 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

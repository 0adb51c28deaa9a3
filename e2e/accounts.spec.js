import { expect, guestApi, test, waitForPersistedCache } from './support';
import {
  chooseIdentityPhoto,
  fillFields,
  fillRegistration,
  getButton,
  runFlaskCommand,
} from './support/accounts';

async function findResetCode(email) {
  const { mail } = await guestApi.get('/dev/messages');
  return mail.findLast(({ to }) => to === email)?.body.match(/\d{6}/)[0];
}

test('acceptance check 1: a 17-year-old is refused with an age message', async ({ page }) => {
  const birthDate = new Date();
  birthDate.setUTCFullYear(birthDate.getUTCFullYear() - 17);
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Create an account').click();
  const credentials = await fillRegistration(page, { dob: birthDate.toISOString().slice(0, 10) });

  await getButton(page, 'Create account').click();

  await expect(page.getByText('You must be 18 or older to open a Fantail account.')).toBeVisible();
  await expect(guestApi.post('/auth/login', credentials)).rejects.toThrow('invalid_credentials');
});

test('the banner follows a new player from registration to verification', async ({ page }) => {
  await page.goto('/create-account');
  const { email } = await fillRegistration(page);
  await getButton(page, 'Create account').click();
  await page.getByRole('button', { name: /Verification pending/ }).click();
  await chooseIdentityPhoto(page);
  await getButton(page, 'Send for review').click();
  await getButton(page, 'Done').click();
  const banner = page.getByRole('button', { name: /We’re checking your ID/ });
  await expect(banner).toBeVisible();

  await runFlaskCommand('players', 'verify', email);

  await expect(banner).toBeHidden();
});

test('an emailed code resets the password and signs in', async ({ page }) => {
  const { email } = await guestApi.post('/dev/players', {});
  await page.goto('/sign-in');
  await fillFields(page, { Email: email });
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await expect.poll(() => findResetCode(email)).toBeDefined();

  await fillFields(page, { Code: await findResetCode(email), 'New password': 'a new passphrase' });
  await getButton(page, 'Save and sign in').click();

  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('signing out removes the player from the device', async ({ page, signInNewPlayer }) => {
  const { email, token, api } = await signInNewPlayer();
  await page.goto('/settings');
  await waitForPersistedCache(page, email);

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).not.toContain(email);
  expect(await readStorage()).not.toContain(token);
  await expect(api.get('/me')).rejects.toThrow('401');
});

test('self-exclusion reaches the server and shows its end date', async ({
  page,
  signInNewPlayer,
}) => {
  const { api } = await signInNewPlayer();
  await page.goto('/safer-play');
  await page.getByRole('button', { name: /Self-exclusion/ }).click();
  await page.getByRole('radio', { name: '6 months' }).click();
  const excludeButton = page.getByRole('button', { name: /^Exclude me until/ });
  const endDate = (await excludeButton.innerText()).replace('Exclude me until ', '');

  await excludeButton.click();
  await getButton(page, 'Yes, exclude me').click();

  await expect(page.getByRole('heading', { name: `Self-excluded until ${endDate}` })).toBeVisible();
  expect((await api.get('/me')).status).toBe('selfExcluded');
});

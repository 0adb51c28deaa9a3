import {
  buyTicket,
  expect,
  failRequests,
  goOffline,
  stallRequests,
  stubResponse,
  test,
} from '../support';
import {
  chooseIdentityPhoto,
  fillFields,
  fillRegistration,
  getButton,
  runFlaskCommand,
} from '../support/accounts';

async function waitForText(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

const pressRow = (page, name) => page.getByRole('button', { name }).last().click();
const goBack = (page) => getButton(page, 'Back').click();

test('sign in and password reset', async ({ page, captureScreen }) => {
  await page.goto('/sign-in');
  await waitForText(page, 'Welcome back');
  await captureScreen('sign-in');

  await fillFields(page, { Email: `nobody-${Date.now()}@example.com`, Password: 'not right' });
  await getButton(page, 'Sign in').click();
  await waitForText(page, 'don’t match');
  await captureScreen('sign-in-refused');

  await getButton(page, 'Forgot your password?').click();
  await waitForText(page, 'Reset your password');
  await captureScreen('reset-password');

  await getButton(page, 'Send code').click();
  await fillFields(page, { Code: '123456', 'New password': 'a new passphrase' });
  await getButton(page, 'Save and sign in').click();
  await waitForText(page, 'wrong or has expired');
  await captureScreen('reset-password-code');
});

test('create account', async ({ page, captureScreen }) => {
  await page.goto('/create-account');
  await waitForText(page, 'Create your account');
  await captureScreen('create-account');

  await getButton(page, 'Create account').click();
  await waitForText(page, 'Enter your full name');
  await captureScreen('create-account-errors');

  await fillRegistration(page, { dob: `${new Date().getFullYear() - 17}-01-01` });
  await getButton(page, 'Create account').click();
  await waitForText(page, 'must be 18 or older');
  await captureScreen('create-account-under-age');

  await pressRow(page, /^Date of birth/);
  await captureScreen('create-account-date');
});

test('guest menu, help and legal text', async ({ page, captureScreen }) => {
  await page.goto('/menu');
  await waitForText(page, 'Kia ora');
  await captureScreen('menu-guest');

  await pressRow(page, 'Help');
  await pressRow(page, 'How do I get my prize?');
  await captureScreen('help');
  await getButton(page, 'How do I claim a prize in person?').click();
  await page.getByText('support@fantail.test').scrollIntoViewIfNeeded();
  await captureScreen('help-contact');
  await goBack(page);

  for (const [rowName, text, name] of [
    ['Terms of use', 'Who can play', 'terms'],
    ['Privacy policy', 'What we collect', 'privacy'],
    ['Safer play', 'Stay in control', 'safer-play-guest'],
    ['Settings', 'Make Fantail yours', 'settings-guest'],
  ]) {
    await pressRow(page, rowName);
    await waitForText(page, text);
    await captureScreen(name);
    await goBack(page);
  }
});

test('identity check', async ({ page, signInNewPlayer, captureScreen }) => {
  const { playerId } = await signInNewPlayer({ verified: false, balanceCents: 0 });
  await page.goto('/menu');
  await waitForText(page, 'Verification pending');
  await captureScreen('menu-unverified');

  await pressRow(page, 'Verification pending');
  await waitForText(page, 'It must match');
  await captureScreen('identity');

  await getButton(page, 'Edit').click();
  await waitForText(page, 'Full name');
  await captureScreen('profile-unverified');
  await goBack(page);

  await chooseIdentityPhoto(page);
  await waitForText(page, 'Send for review');
  await captureScreen('identity-photo');

  await getButton(page, 'Send for review').click();
  await waitForText(page, 'Send a different photo');
  await captureScreen('identity-in-review');

  await runFlaskCommand('players', 'reject', playerId, '--reason', 'unreadable');
  await waitForText(page, 'blurred, dark or cut off');
  await page.context().grantPermissions([]);
  await getButton(page, 'Take photo').click();
  await waitForText(page, 'Camera access is off');
  await captureScreen('identity-rejected-camera-off');

  await runFlaskCommand('players', 'verify', playerId, '--without-document');
  await waitForText(page, 'We’ve confirmed who you are');
  await captureScreen('identity-verified');
});

test('menu and settings', async ({ page, signInNewPlayer, captureScreen }) => {
  await buyTicket(await signInNewPlayer(), { lines: [{ numbers: [1, 2, 3, 4, 5, 6] }] });
  await page.goto('/menu');
  await waitForText(page, 'Verified');
  await captureScreen('menu');

  await pressRow(page, 'Settings');
  await waitForText(page, 'Jackpot reminders');
  await captureScreen('settings');

  for (const [rowName, text, name] of [
    ['Your profile', 'Save changes', 'profile'],
    ['Change email', 'Save email', 'change-email'],
    ['Change password', 'Save password', 'change-password'],
    ['Close account', 'Before you go', 'close-account-blocked'],
  ]) {
    await pressRow(page, rowName);
    await waitForText(page, text);
    await captureScreen(name);
    await goBack(page);
  }

  await getButton(page, 'Sign out').click();
  await waitForText(page, 'Stay signed in');
  await captureScreen('sign-out');
});

test('close account', async ({ page, signInNewPlayer, captureScreen }) => {
  const { password } = await signInNewPlayer({ balanceCents: 0 });
  await page.goto('/settings/close-account');
  await fillFields(page, { Password: password });
  await captureScreen('close-account');

  await getButton(page, 'Close my account for good').click();
  await waitForText(page, 'Your account is closed');
  await captureScreen('close-account-done');
});

test('a balance under the smallest withdrawal', async ({
  page,
  signInNewPlayer,
  captureScreen,
}) => {
  await signInNewPlayer({ balanceCents: 4_20 });
  await page.goto('/settings/close-account');
  await waitForText(page, 'Ask us to pay it out');
  await captureScreen('close-account-remainder');

  await pressRow(page, 'in your wallet');
  await waitForText(page, 'Pay to');
  await captureScreen('withdraw-remainder');
});

test('safer play', async ({ page, signInNewPlayer, captureScreen }) => {
  const player = await signInNewPlayer({ balanceCents: 100_00 });
  await buyTicket(player, { lines: Array(6).fill({ numbers: [1, 2, 3, 4, 5, 6] }), drawCount: 10 });
  await page.goto('/safer-play');
  await waitForText(page, 'Spent in the last 7 days');
  await captureScreen('safer-play');

  await getButton(page, 'Change limit').click();
  await fillFields(page, { 'Weekly limit': '200' });
  await captureScreen('safer-play-limit');

  await getButton(page, 'Save limit').click();
  await waitForText(page, 'Going up to $200');
  await captureScreen('safer-play-pending-increase');

  await pressRow(page, 'Self-exclusion');
  await page.getByRole('radio', { name: '6 months' }).click();
  await captureScreen('self-exclusion');

  await pressRow(page, 'Exclude me until');
  await captureScreen('self-exclusion-confirm');

  await getButton(page, 'Yes, exclude me').click();
  await waitForText(page, 'You’re taking a break');
  await captureScreen('safer-play-excluded');

  await getButton(page, 'Extend').click();
  await waitForText(page, 'but not shortened');
  await captureScreen('self-exclusion-extend');
});

test('loading, error, offline and expired', async ({ page, signInNewPlayer, captureScreen }) => {
  await signInNewPlayer();
  await stallRequests(page, '/me');
  await page.goto('/safer-play');
  await waitForText(page, 'Gambling Helpline');
  await captureScreen('safer-play-loading');

  await failRequests(page, '/me');
  await page.goto('/menu');
  await waitForText(page, 'We couldn’t load your profile');
  await captureScreen('menu-error');

  await pressRow(page, 'Safer play');
  await waitForText(page, 'We couldn’t load your account');
  await captureScreen('safer-play-error');

  await stubResponse(page, '/me', { code: 'unauthorized', message: '', details: {} }, 401);
  await getButton(page, 'Try again').click();
  await waitForText(page, 'Your session has ended');
  await goOffline(page);
  await waitForText(page, 'Connect to the internet to continue');
  await captureScreen('sign-in-expired-offline');
});

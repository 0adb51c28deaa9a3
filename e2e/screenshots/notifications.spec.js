import {
  createPlayer,
  expect,
  failRequests,
  goOffline,
  guestApi,
  stallRequests,
  storeSession,
  test,
} from '../support';
import { getButton } from '../support/play';
import { setPushState } from '../support/subscriptions';

test('Inbox', async ({ page, captureScreen }) => {
  await page.goto('/inbox');
  await expect(getButton(page, 'Create an account')).toBeVisible();
  await captureScreen('inbox-guest');

  const [{ email, password }] = require('../../dev/accounts.json').players;
  await storeSession(page, (await guestApi.post('/auth/login', { email, password })).token);
  await page.reload();
  await expect(page.getByText(/^Bonus Ball jackpot:/).first()).toBeVisible();
  await captureScreen('inbox');

  await goOffline(page);
  await expect(page.getByText(/^Last updated/).last()).toBeVisible();
  await captureScreen('inbox-offline');
});

test('Inbox without data', async ({ page, captureScreen, signInNewPlayer }) => {
  await signInNewPlayer();
  await stallRequests(page, '/notifications');
  await page.goto('/inbox');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen('inbox-loading');

  await failRequests(page, '/notifications');
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('inbox-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen('inbox-empty');
});

test('Reminder settings', async ({ page, captureScreen }) => {
  await storeSession(page, (await createPlayer()).token);
  await setPushState(page, { permission: 'undetermined', permissionAfterRequest: 'blocked' });
  await page.goto('/settings');
  const reminderSwitch = page.getByRole('switch', { name: 'Jackpot reminders' });
  await expect(reminderSwitch).toBeVisible();
  await captureScreen('settings-reminders-off');

  await reminderSwitch.click();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
  await captureScreen('settings-push-refused');

  await getButton(page, 'Open phone settings').click();
  await expect(getButton(page, 'Open phone settings')).toBeHidden();
  await captureScreen('settings-reminders-on');
});

import {
  createPlayer,
  expect,
  failRequests,
  goOffline,
  stallRequests,
  storeSession,
  stubResponse,
  test,
} from '../support';
import { getButton } from '../support/play';
import { setPushState } from '../support/subscriptions';

const UNREAD_COUNT = 2;
const MESSAGE_INTERVAL_MS = 7 * 60 * 60 * 1000;
const MESSAGES = [
  [
    'jackpot_reminder',
    'Bonus Ball jackpot: $17 million',
    'Big Six sales close at 7:30 pm on Wed 13 Jan.',
  ],
  [
    'insufficient_funds',
    'Not enough funds for your Big Six subscription',
    'Your ticket costs $6.00. If you top up before 7:30 pm on Wed 13 Jan, we’ll buy it for you.',
  ],
  [
    'results_ready',
    'Your Big Six results are ready',
    'Draw 2201 was held on Sat 9 Jan. See how your numbers went.',
  ],
  ['withdrawal', 'Withdrawal paid', '$20.00 is on its way to your bank account.'],
  ['identity', 'You’re verified', 'We’ve checked your identity.'],
];

function buildMessages() {
  return MESSAGES.map(([kind, title, body], index) => {
    const createdAt = new Date(Date.now() - index * MESSAGE_INTERVAL_MS).toISOString();
    const readAt = index < UNREAD_COUNT ? null : createdAt;
    return { id: String(MESSAGES.length - index), kind, ref: null, title, body, createdAt, readAt };
  });
}

test('Inbox', async ({ page, captureScreen, signInNewPlayer }) => {
  await page.goto('/inbox');
  await expect(getButton(page, 'Create an account')).toBeVisible();
  await captureScreen('inbox-guest');

  const player = await signInNewPlayer();
  const me = await player.api.get('/me');
  await stubResponse(page, '/me', { ...me, unreadNotificationCount: UNREAD_COUNT });
  await stubResponse(page, '/notifications', { items: buildMessages(), nextCursor: null });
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

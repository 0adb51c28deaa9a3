import { screen, waitFor } from '@testing-library/react-native';
import ReminderSettings from '../../components/notifications/ReminderSettings';
import { ApiError } from '../../services/api/ApiError';
import { buildPlayer } from '../fixtures/player';
import { createFakePush } from '../support/fakePush';
import { renderComponent } from '../support/render';

const REFUSED_TITLE = 'Notifications are off on this phone';

function renderSettings({ jackpotReminder = false, push = createFakePush(), api } = {}) {
  return renderComponent(<ReminderSettings />, {
    api: { 'GET /notification-preferences': { jackpotReminder, leadHours: 6 }, ...api },
    services: { push },
  });
}

const findSwitch = () => screen.findByRole('switch', { name: 'Jackpot reminders' });

it('schedules reminders when they are turned on', async () => {
  const { user, services } = await renderSettings();

  await user.press(await findSwitch());

  expect(services.push.schedule).toHaveBeenCalledWith({ jackpotReminder: true, leadHours: 6 });
});

it('schedules the chosen lead time', async () => {
  const { user, services } = await renderSettings({ jackpotReminder: true });

  await user.press(await screen.findByRole('radio', { name: '24 hours' }));

  expect(services.push.schedule).toHaveBeenCalledWith({ jackpotReminder: true, leadHours: 24 });
});

it('turns the switch back and says so when saving fails', async () => {
  const error = new ApiError({ code: 'network_error', message: 'PUT failed' });
  const push = createFakePush({ schedule: () => Promise.reject(error) });
  const { user } = await renderSettings({ push });

  await user.press(await findSwitch());

  await screen.findByText(/^That change wasn.t saved/);
  expect(await findSwitch()).not.toBeChecked();
});

it('shows a notice when the player refuses push', async () => {
  const push = createFakePush({ permission: 'undetermined', permissionAfterRequest: 'denied' });
  const { user } = await renderSettings({ push });

  await user.press(await findSwitch());

  expect(await screen.findByText(REFUSED_TITLE)).toBeOnTheScreen();
});

it('opens the phone settings when push is blocked', async () => {
  const { user, services } = await renderSettings({
    push: createFakePush({ permission: 'blocked' }),
  });

  await user.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(services.push.openSettings).toHaveBeenCalled();
});

it('keeps reminders off for a self-excluded player', async () => {
  await renderSettings({
    jackpotReminder: true,
    api: { 'GET /me': buildPlayer({ status: 'selfExcluded' }) },
  });

  await waitFor(async () => expect(await findSwitch()).toBeDisabled());
  expect(await findSwitch()).not.toBeChecked();
});

import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { failConnection, refuseWith } from '../support/fakeApi';
import { createFakeLocation } from '../support/fakeServices';
import { renderSpend, SPEND_ROUTE } from './renderSpend';

const CHECK_ROUTE = 'POST /location/check';

/** Presses Buy on a phone whose location adapter has `overrides`. */
async function openGate(overrides, handlers) {
  const location = createFakeLocation(overrides);
  const api = { [CHECK_ROUTE]: { allowed: true, reason: null }, ...handlers };
  const app = await renderSpend({ services: { location }, api });
  await app.pressButton('Buy');
  await screen.findByText('Location check');
  return { ...app, location };
}

async function allowLocation(handlers) {
  const app = await openGate({ getPermission: async () => 'undetermined' }, handlers);
  app.location.getPermission = async () => 'granted';
  await app.pressButton('Allow location');
  return app;
}

it('explains before it asks for permission', async () => {
  const { location } = await openGate({ getPermission: async () => 'undetermined' });

  expect(screen.getByText('Play is for people in New Zealand')).toBeOnTheScreen();
  expect(location.requestPermission).not.toHaveBeenCalled();
});

it.each([
  ['Location is needed to play', { getPermission: async () => 'denied' }],
  ['Location is off for Fantail', { getPermission: async () => 'blocked' }],
  ['Your phone’s location is off', { hasServicesEnabled: async () => false }],
  ['We couldn’t find you', { getFix: async () => null }],
])('blocks the purchase with "%s"', async (expectedTitle, overrides) => {
  const { api } = await openGate(overrides);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(api.getRequests(SPEND_ROUTE)).toHaveLength(0);
});

it.each([
  ['outside_new_zealand', 'You’re outside New Zealand'],
  ['location_mocked', 'We can’t confirm where you are'],
  ['location_stale', 'We couldn’t find you'],
])('opens when the server refuses a purchase with %s', async (code, expectedTitle) => {
  await openGate({}, { [SPEND_ROUTE]: refuseWith(403, code) });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('returns to the screen without buying once location is allowed', async () => {
  const { api, navigation } = await allowLocation();

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Spend'));
  expect(api.getRequests(SPEND_ROUTE)).toHaveLength(0);
});

it('shows the reason of a failed check', async () => {
  await allowLocation({ [CHECK_ROUTE]: { allowed: false, reason: 'outside_new_zealand' } });

  expect(await screen.findByText('You’re outside New Zealand')).toBeOnTheScreen();
});

it('stays closed to play when the server is unreachable', async () => {
  await allowLocation({ [CHECK_ROUTE]: failConnection });

  expect(await screen.findByText('We couldn’t check your location')).toBeOnTheScreen();
});

it('opens the system settings when permission is blocked', async () => {
  const { location, pressButton } = await openGate({ getPermission: async () => 'blocked' });

  await pressButton('Open settings');

  expect(location.openSettings).toHaveBeenCalled();
});

it('checks again on return from the system settings', async () => {
  const { location, navigation } = await openGate({ getPermission: async () => 'blocked' });
  act(() => focusManager.setFocused(false));
  location.getPermission = async () => 'granted';

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Spend'));
});

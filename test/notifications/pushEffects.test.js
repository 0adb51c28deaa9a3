import { act, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { endSession, startSession } from '../../state/session';
import { createFakePush, TEST_PUSH_TOKEN } from '../support/fakePush';
import { TEST_SESSION } from '../support/fakeServices';
import { renderComponent } from '../support/render';

const renderWithPush = (push, options) =>
  renderComponent(<View />, { services: { push }, ...options });

async function renderRegisteredDevice() {
  const push = createFakePush();
  await renderWithPush(push);
  await waitFor(() => expect(push.register).toHaveBeenCalledWith(TEST_PUSH_TOKEN));
  return push;
}

describe('registration', () => {
  it('never prompts at start-up', async () => {
    const push = createFakePush({ permission: 'undetermined' });

    await renderWithPush(push);

    await waitFor(() => expect(push.getPermission).toHaveBeenCalled());
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  it('registers a token that the system replaces', async () => {
    const push = await renderRegisteredDevice();
    const newToken = { token: 'push-token-2', platform: 'ios' };
    push.getToken.mockResolvedValue(newToken);

    await act(async () => push.emitTokenChange(newToken));

    await waitFor(() => expect(push.register).toHaveBeenLastCalledWith(newToken));
  });

  it('repeats a failed registration on reconnect', async () => {
    const push = createFakePush();
    push.register.mockRejectedValueOnce(new Error('The device is offline'));
    const { setOnline } = await renderWithPush(push, { isOnline: false });
    await waitFor(() => expect(push.register).toHaveBeenCalledTimes(1));

    await setOnline(true);

    await waitFor(() => expect(push.register).toHaveBeenCalledTimes(2));
  });

  it('unregisters the device at sign-out', async () => {
    const push = await renderRegisteredDevice();

    await act(async () => endSession());

    expect(push.unregister).toHaveBeenCalledTimes(1);
  });

  it('registers again when the same player signs back in', async () => {
    const push = await renderRegisteredDevice();
    await act(async () => endSession());

    await act(async () => startSession({ ...TEST_SESSION, token: 'token-2' }));

    await waitFor(() => expect(push.register).toHaveBeenCalledTimes(2));
  });
});

describe('a tap', () => {
  it.each([
    ['jackpot_reminder', 'bonus-2202', 'Buy', { game: 'main', withBonus: true }],
    ['results_ready', '81', 'TicketDetail', { ticketId: '81' }],
    ['results_ready', null, 'Tickets', undefined],
    ['insufficient_funds', '5', 'SubscriptionDetail', { subscriptionId: '5' }],
    ['subscription_stopped', null, 'Subscriptions', undefined],
    ['identity', null, 'VerifyIdentity', undefined],
    ['withdrawal', null, 'Wallet', undefined],
    ['paper_ticket_drawn', '1234', 'ScanResult', { serial: '1234' }],
    ['a_later_kind', null, 'Inbox', undefined],
  ])('on %s with ref %s opens %s', async (kind, ref, expectedName, expectedParams) => {
    const push = createFakePush();
    const { navigation } = await renderWithPush(push);

    await act(async () => push.emitTap({ kind, ref }));

    const { name, params } = navigation.getCurrentRoute();
    expect({ name, params }).toEqual({ name: expectedName, params: expectedParams });
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { useSession } from '../../state/session';
import { buildPlayer, buildWallet } from '../fixtures/player';
import { failConnection, refuseWith } from '../support/fakeApi';
import { renderScreen, renderStack } from '../support/render';
import { buildUnverifiedPlayer, fillFields, pressButton } from './support';

const NO_BLOCKERS = {
  canClose: true,
  balanceCents: 0,
  activeTicketCount: 0,
  pendingTransactionCount: 0,
  unclaimedPrizeCount: 0,
  unfinishedPlayCount: 0,
};
const MENU_TAB = { name: 'Tabs', state: { routes: [{ name: 'Menu' }] } };

const renderAboveMenu = (name, api) => renderStack([MENU_TAB, { name }], { api });

describe('the Menu', () => {
  it('invites a guest to create an account', async () => {
    const { user, navigation } = await renderScreen('Menu', { isSignedIn: false });

    await pressButton(user, 'Create account');

    expect(navigation.getCurrentRoute().name).toBe('CreateAccount');
  });

  it('keeps the session when the server is unreachable', async () => {
    await renderScreen('Menu', { api: { 'GET /me': failConnection } });

    await screen.findByText('We couldn’t load your profile');

    expect(useSession.getState().token).not.toBeNull();
  });
});

describe('signing out', () => {
  async function signOut(api) {
    const rendered = await renderAboveMenu('Settings', api);
    await pressButton(rendered.user, 'Sign out');
    await rendered.user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    return rendered;
  }

  it('revokes the token on the server', async () => {
    const { api } = await signOut({ 'POST /auth/logout': null });

    await waitFor(() =>
      expect(api.getRequests('POST /auth/logout')[0].headers.authorization).toBe('Bearer token-1'),
    );
  });

  it('removes the token from the phone without the server', async () => {
    const { services } = await signOut({
      'GET /me': failConnection,
      'POST /auth/logout': failConnection,
    });

    await waitFor(async () => expect(await services.tokenStorage.read()).toBeNull());
  });
});

describe('the profile', () => {
  it('shows a saved name in the Menu', async () => {
    const { user } = await renderAboveMenu('Profile', {
      'GET /me': buildUnverifiedPlayer(),
      'PATCH /me': ({ body }) => buildUnverifiedPlayer({ name: body.name }),
    });
    await fillFields(user, { 'Full name': 'Aroha Parata' });

    await pressButton(user, 'Save changes');

    expect(await screen.findByRole('button', { name: /Aroha Parata/ })).toBeOnTheScreen();
  });

  it('offers a verified player the mobile but not the name', async () => {
    await renderScreen('Profile');

    expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('021 123 4567');
    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  it('shows a changed email in the Menu', async () => {
    const { user } = await renderAboveMenu('ChangeEmail', {
      'PUT /me/email': ({ body }) => buildPlayer({ email: body.email }),
    });
    await fillFields(user, { 'New email': 'new@example.com', Password: 'a long password' });

    await pressButton(user, 'Save email');

    expect(await screen.findByRole('button', { name: /new@example.com/ })).toBeOnTheScreen();
  });

  it('keeps the session after a wrong current password', async () => {
    const { user } = await renderAboveMenu('ChangePassword', {
      'PUT /me/password': refuseWith(403, 'wrong_password'),
    });
    await fillFields(user, { 'Current password': 'wrong', 'New password': 'a new password' });

    await pressButton(user, 'Save password');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
    expect(useSession.getState().token).not.toBeNull();
  });
});

describe('closing the account', () => {
  const blockers = { ...NO_BLOCKERS, canClose: false, balanceCents: 42_50, activeTicketCount: 2 };

  it('lists what prevents it and offers no button', async () => {
    await renderScreen('CloseAccount', { api: { 'GET /me/closure': blockers } });

    expect(await screen.findByText('$42.50 in your wallet')).toBeOnTheScreen();
    expect(screen.getByText('2 active tickets')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Close my account/ })).toBeNull();
  });

  it('offers to pay a balance that is under the smallest withdrawal', async () => {
    await renderScreen('CloseAccount', {
      api: {
        'GET /me/closure': { ...blockers, balanceCents: 4_20 },
        'GET /wallet': buildWallet({ balanceCents: 4_20 }),
      },
    });

    expect(await screen.findByText(/we’ll pay your \$4\.20/)).toBeOnTheScreen();
  });

  it('does not ask for a withdrawal of money that is already being withdrawn', async () => {
    await renderScreen('CloseAccount', {
      api: {
        'GET /me/closure': blockers,
        'GET /wallet': buildWallet({ balanceCents: 42_50, pendingWithdrawCents: 42_50 }),
      },
    });

    expect(await screen.findByText('Wait for your withdrawal to be paid')).toBeOnTheScreen();
  });

  it('signs out and goes to Home', async () => {
    const { user, navigation } = await renderAboveMenu('CloseAccount', {
      'GET /me/closure': NO_BLOCKERS,
      'POST /me/closure': null,
    });
    await fillFields(user, { Password: 'a long password' });

    await pressButton(user, /Close my account/);

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
    expect(useSession.getState().token).toBeNull();
  });

  it('shows a blocker that appeared after the screen loaded', async () => {
    const { user, api } = await renderAboveMenu('CloseAccount', {
      'GET /me/closure': NO_BLOCKERS,
      'POST /me/closure': refuseWith(409, 'account_not_closable'),
    });
    await fillFields(user, { Password: 'a long password' });
    api.setHandler('GET /me/closure', blockers);

    await pressButton(user, /Close my account/);

    expect(await screen.findByText('$42.50 in your wallet')).toBeOnTheScreen();
  });
});

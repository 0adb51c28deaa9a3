import { screen, waitFor } from '@testing-library/react-native';
import { useSession } from '../../state/session';
import { failConnection, refuseWith } from '../support/fakeApi';
import { renderStack } from '../support/render';
import { fillFields, pressButton, SIGNED_IN_RESPONSE } from './support';

const MENU_TAB = { name: 'Tabs', state: { routes: [{ name: 'Menu' }] } };

function renderSignIn(api, opener = { name: 'Terms' }) {
  return renderStack([opener, { name: 'SignIn' }], { isSignedIn: false, api });
}

async function submitCredentials(user) {
  await fillFields(user, { Email: 'aroha@example.com', Password: 'a long password' });
  await pressButton(user, 'Sign in');
}

describe('Sign in', () => {
  it('stores the token in secure storage', async () => {
    const { user, services } = await renderSignIn({ 'POST /auth/login': SIGNED_IN_RESPONSE });

    await submitCredentials(user);

    await waitFor(async () => expect(await services.tokenStorage.read()).toContain('token-2'));
  });

  it.each([
    ['the screen that opened it', { name: 'Terms' }, 'Terms'],
    ['Home when the Menu opened it', MENU_TAB, 'Home'],
  ])('returns to %s', async (_description, opener, expectedRoute) => {
    const { user, navigation } = await renderSignIn(
      { 'POST /auth/login': SIGNED_IN_RESPONSE },
      opener,
    );

    await submitCredentials(user);

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(expectedRoute));
  });

  it('names the empty fields and sends nothing', async () => {
    const { user, api } = await renderSignIn();

    await pressButton(user, 'Sign in');

    expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/login')).toHaveLength(0);
  });

  it.each([
    ['wrong credentials', refuseWith(401, 'invalid_credentials'), /email and password don’t match/],
    [
      'the rate limit',
      refuseWith(429, 'rate_limited', { retryAfterSeconds: 840 }),
      /Wait 14 minutes/,
    ],
    ['an unreachable server', failConnection, /couldn’t reach Fantail/],
  ])('explains %s and keeps the email', async (_description, handler, expectedMessage) => {
    const { user } = await renderSignIn({ 'POST /auth/login': handler });

    await submitCredentials(user);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('aroha@example.com');
  });

  it('succeeds on a retry after a failure', async () => {
    const { user, api } = await renderSignIn({ 'POST /auth/login': failConnection });
    await submitCredentials(user);
    await screen.findByText(/couldn’t reach Fantail/);
    api.setHandler('POST /auth/login', SIGNED_IN_RESPONSE);

    await pressButton(user, 'Sign in');

    await waitFor(() => expect(useSession.getState().token).toBe('token-2'));
  });
});

describe('Reset password', () => {
  async function submitCode(confirmHandler) {
    const rendered = await renderSignIn({
      'POST /auth/password-reset': null,
      'POST /auth/password-reset/confirm': confirmHandler,
    });
    const { user } = rendered;
    await fillFields(user, { Email: 'aroha@example.com ' });
    await pressButton(user, 'Forgot your password?');
    await pressButton(user, 'Send code');
    await fillFields(user, { Code: ' 123 456', 'New password': 'a new password' });
    await pressButton(user, 'Save and sign in');
    return rendered;
  }

  it('sends the email from Sign in with the digits of a pasted code', async () => {
    const { api } = await submitCode(SIGNED_IN_RESPONSE);

    await waitFor(() =>
      expect(api.getRequests('POST /auth/password-reset/confirm')[0].body).toEqual({
        email: 'aroha@example.com',
        code: '123456',
        newPassword: 'a new password',
      }),
    );
  });

  it('returns past Sign in to the screen that opened it', async () => {
    const { navigation } = await submitCode(SIGNED_IN_RESPONSE);

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Terms'));
  });

  it('explains a wrong code', async () => {
    await submitCode(refuseWith(403, 'invalid_reset_code'));

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  });
});

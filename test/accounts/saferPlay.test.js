import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildPlayer } from '../fixtures/player';
import { failConnection } from '../support/fakeApi';
import { renderScreen } from '../support/render';
import { fillFields, pressButton } from './support';

const PENDING_INCREASE = { amountCents: 300_00, effectiveAt: '2027-01-12T06:30:00Z' };

function buildExcludedPlayer(selfExcludedUntil = '2099-07-10T21:00:00Z') {
  return buildPlayer({ status: 'selfExcluded', selfExcludedUntil });
}

describe('the weekly limit', () => {
  async function typeLimit(text, response) {
    const rendered = await renderScreen('SaferPlay', { api: { 'PUT /me/weekly-limit': response } });
    await pressButton(rendered.user, 'Change limit');
    await fillFields(rendered.user, { 'Weekly limit': text });
    return rendered;
  }

  it('sends a typed amount in cents and shows the new limit', async () => {
    const { user } = await typeLimit('$40.50', ({ body }) =>
      buildPlayer({ weeklySpendLimit: body.amountCents }),
    );

    await pressButton(user, 'Save limit');

    expect(await screen.findByText('$40.50')).toBeOnTheScreen();
  });

  it('warns of the delay before an increase is saved', async () => {
    await typeLimit('300');

    expect(screen.getByText(/starts after 24 hours/)).toBeOnTheScreen();
  });

  it.each(['500.01', 'ten', ''])('refuses "%s" and names the range', async (text) => {
    const { user, api } = await typeLimit(text);

    await pressButton(user, 'Save limit');

    expect(screen.getByText('Enter an amount from $0 to $500.')).toBeOnTheScreen();
    expect(api.getRequests('PUT /me/weekly-limit')).toHaveLength(0);
  });

  it('shows a failed save and keeps the amount', async () => {
    const { user } = await typeLimit('40', failConnection);

    await pressButton(user, 'Save limit');

    expect(await screen.findByText(/couldn’t reach Fantail/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weekly limit')).toHaveDisplayValue('40');
  });

  it('cancels a pending increase by sending the current limit', async () => {
    const { user, api } = await renderScreen('SaferPlay', {
      api: {
        'GET /me': buildPlayer({ pendingWeeklySpendLimit: PENDING_INCREASE }),
        'PUT /me/weekly-limit': buildPlayer(),
      },
    });

    await pressButton(user, 'Cancel increase');

    await waitFor(() => expect(screen.queryByText('Going up to $300')).toBeNull());
    expect(api.getRequests('PUT /me/weekly-limit')[0].body).toEqual({ amountCents: 150_00 });
  });
});

describe('self-exclusion', () => {
  async function chooseSixMonths(response) {
    const rendered = await renderScreen('SelfExclusion', {
      api: { 'POST /me/self-exclusion': response },
    });
    await rendered.user.press(await screen.findByRole('radio', { name: '6 months' }));
    await pressButton(rendered.user, /^Exclude me until/);
    return rendered;
  }

  it('sends nothing when the confirmation is declined', async () => {
    const { user, api } = await chooseSixMonths();

    await pressButton(user, 'Go back');

    expect(api.getRequests('POST /me/self-exclusion')).toHaveLength(0);
  });

  it('sends the period and shows the end date', async () => {
    const { user, api } = await chooseSixMonths(buildExcludedPlayer());

    await pressButton(user, 'Yes, exclude me');

    expect(
      await screen.findByRole('heading', { name: 'Self-excluded until 11 Jul 2099' }),
    ).toBeOnTheScreen();
    expect(api.getRequests('POST /me/self-exclusion')[0].body).toEqual({ months: 6 });
  });

  it('says when it was not saved', async () => {
    const { user } = await chooseSixMonths(failConnection);

    await pressButton(user, 'Yes, exclude me');

    expect(await screen.findByText('That wasn’t saved')).toBeOnTheScreen();
  });

  it('offers an excluded player only longer periods', async () => {
    const endTime = new Date(Date.now() + 250 * 24 * 60 * 60 * 1000).toISOString();
    await renderScreen('SelfExclusion', { api: { 'GET /me': buildExcludedPlayer(endTime) } });

    await screen.findByRole('radio', { name: '1 year' });

    expect(screen.queryByRole('radio', { name: '6 months' })).toBeNull();
  });
});

it.each([
  ['Call 0800 654 655', 'tel:0800654655'],
  ['Text 8006', 'sms:8006'],
])('lets an offline guest use "%s"', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { user } = await renderScreen('SaferPlay', { isSignedIn: false, isOnline: false });

  await pressButton(user, label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

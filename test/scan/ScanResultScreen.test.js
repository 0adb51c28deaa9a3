import { act, screen } from '@testing-library/react-native';
import {
  buildOverdueResult,
  buildScan,
  buildScanResult,
  buildWinningDraw,
  DRAW_AT,
  SERIAL,
} from '../fixtures/scans';
import { buildSettledDraw, buildTicketDraw } from '../fixtures/tickets';
import { failConnection, neverRespond, refuseWith } from '../support/fakeApi';
import { createFakePush } from '../support/fakePush';
import { renderScreen } from '../support/render';
import { COULD_NOT_CHECK, createStorageWith, SCAN_ROUTE } from './support';

function renderResult(handler, { serial = SERIAL, ...options } = {}) {
  const api = { [SCAN_ROUTE]: handler };
  return renderScreen('ScanResult', { params: { serial }, api, isSignedIn: false, ...options });
}

const findHeading = (name) => screen.findByRole('heading', { name });
const findButton = (name) => screen.findByRole('button', { name });

describe('an outcome', () => {
  it.each([
    ['winner', 'This ticket won', /Take it to any store by 9 Jan 2099/],
    ['not_winner', 'Not a winner', /Draw 2201 is finished/],
    ['not_drawn', 'Draw not yet held', /Saturday 10 January at 8:00 pm/],
    ['settling', 'Prizes being calculated', /The numbers are drawn/],
    ['in_progress', 'Still in play', /next draw is on Saturday 10 January/],
    ['claimed', 'Already paid', /won \$2\.80, and it has been paid/],
    ['expired', 'Prize expired', /ended on 7 Jun 2025/],
    ['cancelled', 'Ticket cancelled', /wasn’t entered/],
  ])('of %s reads "%s"', async (outcome, expectedTitle, expectedMessage) => {
    await renderResult(buildScanResult(outcome));

    expect(await findHeading(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('above the store limit says to claim in person', async () => {
    const draws = [buildWinningDraw({ prizeCents: 2_000_000, prizeStatus: 'claim_in_person' })];

    await renderResult(buildScanResult('winner', { draws }));

    expect(await screen.findByText('Claim in person by 9 Jan 2099')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Find a store to claim' })).toBeNull();
  });

  it('that is cancelled shows no official numbers to compare with its lines', async () => {
    const draws = [buildSettledDraw({ lines: [], prizeCents: null, prizeStatus: null })];

    await renderResult(buildScanResult('cancelled', { draws }));

    expect(await screen.findByText('Not entered in this draw')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Winning numbers/)).toBeNull();
  });

  it('in progress separates what has been paid from what is left', async () => {
    const draws = [
      buildSettledDraw({ prizeCents: 3000 }),
      buildWinningDraw({ number: 2202, prizeCents: 2200 }),
      buildTicketDraw({ number: 2203 }),
    ];

    await renderResult(buildScanResult('in_progress', { draws }));

    expect(await findHeading('Won so far')).toBeOnTheScreen();
    expect(screen.getByText('Already paid')).toBeOnTheScreen();
    expect(screen.getByText('To claim at any store')).toBeOnTheScreen();
  });

  it('that is partly paid leads with the amount still to claim', async () => {
    const draws = [buildSettledDraw(), buildWinningDraw({ number: 2202 })];

    await renderResult(buildScanResult('winner', { draws }));

    expect(await findHeading('Still to claim')).toBeOnTheScreen();
  });

  it('whose draw time has passed without numbers is waiting for the result', async () => {
    await renderResult(buildOverdueResult());

    expect(await findHeading('Waiting for the result')).toBeOnTheScreen();
  });

  it('shows the matches and the division of each line', async () => {
    await renderResult(buildScanResult('winner'));

    expect(await screen.findByLabelText(/^Line A: .*Matched 3, 14, 40/)).toBeOnTheScreen();
    expect(screen.getByText('Division 7')).toBeOnTheScreen();
  });

  it('shows the draw that the player selects', async () => {
    const { user } = await renderResult(buildScanResult('in_progress'));

    await user.press(await screen.findByRole('tab', { name: /^Draw 2202/ }));

    expect(screen.getByText(/^Draw 2202 ·/)).toBeOnTheScreen();
  });

  it.each([
    [70, 1],
    [600, 0],
  ])('of $2.80 on a stake of %i cents has %i confetti', async (costCents, expectedCount) => {
    await renderResult(buildScanResult('winner', { costCents }));

    await findHeading('This ticket won');

    const confetti = screen.queryAllByTestId('confetti', { includeHiddenElements: true });
    expect(confetti).toHaveLength(expectedCount);
  });
});

describe('a ticket that could not be checked', () => {
  const loser = buildScanResult('not_winner');

  it.each([
    ['a failed connection', failConnection],
    ['a server error', refuseWith(500, 'internal_error')],
    ['the rate limit', refuseWith(429, 'rate_limited')],
    ['a 404 from a proxy', () => new Response('Not Found', { status: 404 })],
    ['a Wi-Fi sign-in page', () => new Response('<html></html>')],
    ['an empty body', () => ({})],
    ['an unknown outcome', { ...loser, outcome: 'under_review' }],
    ['an unknown game', { ...loser, game: 'raffle' }],
    ['the result of another ticket', { ...loser, serial: '00000000000000000195' }],
    ['not_winner with a prize', { ...buildScanResult('winner'), outcome: 'not_winner' }],
    [
      'not_winner with an unsettled draw',
      { ...buildScanResult('settling'), outcome: 'not_winner' },
    ],
    ['not_winner without draws', { ...loser, draws: [] }],
  ])('after %s is not called a loss', async (_description, handler) => {
    await renderResult(handler);

    expect(await findHeading(COULD_NOT_CHECK)).toBeOnTheScreen();
    expect(screen.queryByText(/not a winner/i)).toBeNull();
  });

  it('can be tried again', async () => {
    const { user, api } = await renderResult(failConnection);
    const retryButton = await findButton('Try again');
    api.setHandler(SCAN_ROUTE, buildScanResult('winner'));

    await user.press(retryButton);

    expect(await findHeading('This ticket won')).toBeOnTheScreen();
  });

  it('is checked on reconnect', async () => {
    const { api, setOnline } = await renderResult(failConnection, { isOnline: false });
    await screen.findByText(/as soon as you’re back online/);
    api.setHandler(SCAN_ROUTE, buildScanResult('winner'));

    await setOnline(true);

    expect(await findHeading('This ticket won')).toBeOnTheScreen();
  });

  it.each([
    ['a failed connection', failConnection],
    ['a serial that is no longer recognised', refuseWith(404, 'ticket_not_recognised')],
  ])('keeps an earlier result and its time after %s', async (_description, handler) => {
    const storage = createStorageWith(buildScan(buildScanResult('winner')));

    await renderResult(handler, { services: { storage } });

    expect(await screen.findByText('Last checked Sat 9 Jan, 9:00 pm')).toBeOnTheScreen();
    expect(await findHeading('This ticket won')).toBeOnTheScreen();
  });

  it('drops an earlier "Draw not yet held" once the draw time has passed', async () => {
    const storage = createStorageWith(buildScan(buildOverdueResult()));

    await renderResult(failConnection, { services: { storage } });

    expect(await findHeading(COULD_NOT_CHECK)).toBeOnTheScreen();
  });
});

describe('a ticket that is not recognised', () => {
  it('suggests a typo and reopens its number', async () => {
    const { user } = await renderResult(refuseWith(404, 'ticket_not_recognised'));
    await screen.findByText(/for a typo/);

    await user.press(await findButton('Edit number'));

    expect(await screen.findByDisplayValue('4821 0937 5518 2604 7773')).toBeOnTheScreen();
  });

  it('by its check digits is not sent', async () => {
    const { api } = await renderResult(neverRespond, { serial: '48210937551826047774' });

    expect(await findHeading('Ticket not recognised')).toBeOnTheScreen();
    expect(api.getRequests(SCAN_ROUTE)).toEqual([]);
  });
});

it('shows a skeleton until the server answers', async () => {
  await renderResult(neverRespond);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it.each([
  ['Save as favourite', 'EditFavourite'],
  [/Play again/, 'Buy'],
])('passes the lines and the Bonus Ball through %s to %s', async (name, expectedRoute) => {
  const selection = {
    game: 'main',
    lines: [{ numbers: [3, 11, 14, 25, 33, 40], bonus: 2 }],
    withBonus: true,
  };
  const { user, navigation } = await renderResult(buildScanResult('winner', selection));

  await user.press(await findButton(name));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: expectedRoute, params: selection });
});

describe('the reminder', () => {
  const findSwitch = () => screen.findByRole('switch', { name: 'Remind me after the draw' });

  async function turnOnReminder(pushOverrides) {
    const push = createFakePush(pushOverrides);
    const context = await renderResult(buildScanResult('not_drawn'), { services: { push } });
    await context.user.press(await findSwitch());
    return { ...context, push };
  }

  it('is scheduled for 30 minutes after the draw', async () => {
    const { push } = await turnOnReminder();

    await screen.findByRole('switch', { checked: true });

    const [{ at }] = push.scheduleLocal.mock.lastCall;
    expect(at - Date.parse(DRAW_AT)).toBe(30 * 60 * 1000);
  });

  it('opens its ticket when tapped', async () => {
    const { push, navigation } = await turnOnReminder();
    await screen.findByRole('switch', { checked: true });
    act(() => navigation.navigate('ScanHistory'));

    await act(async () => push.emitTap(push.scheduleLocal.mock.lastCall[0].data));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ScanResult',
      params: { serial: SERIAL },
    });
  });

  it('can be cancelled', async () => {
    const { user, push } = await turnOnReminder();

    await user.press(await screen.findByRole('switch', { checked: true }));

    await screen.findByRole('switch', { checked: false });
    expect(push.cancelLocal).toHaveBeenCalledWith(push.scheduleLocal.mock.lastCall[0].id);
  });

  it('explains a refused permission', async () => {
    await turnOnReminder({ requestPermission: async () => 'blocked' });

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    expect(await findSwitch()).not.toBeChecked();
  });

  it('reports a failure to schedule', async () => {
    await turnOnReminder({ scheduleLocal: () => Promise.reject(new Error('Unavailable')) });

    expect(await screen.findByText(/We couldn’t change the reminder/)).toBeOnTheScreen();
  });

  it('is not offered for a cancelled ticket', async () => {
    await renderResult(buildScanResult('cancelled'));

    await findHeading('Ticket cancelled');

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

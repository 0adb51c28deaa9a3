import { screen } from '@testing-library/react-native';
import {
  buildLineResult,
  buildLosingDraw,
  buildSettledDraw,
  buildTicket,
  buildTicketDraw,
} from '../fixtures/tickets';
import { refuseWith } from '../support/fakeApi';
import { renderScreen } from '../support/render';
import { buildUnsettledDraw, TICKET_ROUTE } from './support';

const IN_PERSON_PRIZE = {
  prizeCents: 2_000_000,
  claimInPerson: true,
  claimBy: '2099-01-09T10:59:59Z',
};

function renderTicket(ticket) {
  return renderScreen('TicketDetail', {
    params: { ticketId: '1' },
    api: { [TICKET_ROUTE]: ticket },
  });
}

async function renderRevealedTicket(fields) {
  const context = await renderTicket(buildTicket(fields));
  await context.user.press(await screen.findByRole('button', { name: /^Skip to my result/ }));
  await screen.findByLabelText(/^Winning numbers/);
  return context;
}

it('shows no numbers, matches or prize before the player watches or skips', async () => {
  await renderTicket(buildTicket({ draws: [buildSettledDraw()] }));

  await screen.findByRole('button', { name: 'Watch virtual draw' });

  expect(screen.queryByLabelText(/Winning numbers|Matched/)).toBeNull();
  expect(screen.queryByText('$2.80')).toBeNull();
});

it("shows each line's matches and division", async () => {
  await renderRevealedTicket({ draws: [buildSettledDraw()] });

  expect(screen.getByLabelText(/^Line A.*Matched 3, 14, 40$/)).toBeVisible();
  expect(screen.getByText('Division 7')).toBeVisible();
});

it('marks the Extra and the Bonus Ball of a line', async () => {
  const lineResult = buildLineResult({
    matchedIndexes: [0],
    extraMatched: true,
    bonusMatched: true,
  });
  await renderRevealedTicket({
    withBonus: true,
    lines: [{ numbers: [3, 4, 5, 18, 19, 20], bonus: 7 }],
    draws: [buildLosingDraw({ lines: [lineResult] })],
  });

  expect(screen.getByLabelText(/Matched 3, Extra 18, Bonus Ball$/)).toBeVisible();
});

it("shows a Target line's distance", async () => {
  const draw = buildLosingDraw({
    result: [0, 0, 0, 0, 2, 0],
    lines: [buildLineResult({ distance: 123_436 })],
  });
  const lines = [{ numbers: [1, 2, 3, 4, 5, 6] }];
  await renderTicket(buildTicket({ game: 'target', lines, draws: [draw] }));

  expect(await screen.findByText('123,436 away')).toBeVisible();
});

it.each([
  [70, 1],
  [600, 0],
])('shows confetti for a $2.80 prize only above the stake (%i cents)', async (costCents, count) => {
  await renderRevealedTicket({ costCents, draws: [buildSettledDraw()] });

  expect(screen.queryAllByTestId('confetti', { includeHiddenElements: true })).toHaveLength(count);
});

it('does not call a ticket a loser while prizes are being calculated', async () => {
  await renderRevealedTicket({ draws: [buildUnsettledDraw()] });

  expect(screen.getByRole('heading', { name: 'Prizes are being calculated' })).toBeVisible();
});

it('gives the amount and deadline of a prize to claim in person', async () => {
  const draw = buildSettledDraw({ ...IN_PERSON_PRIZE, prizeStatus: 'claim_in_person' });
  await renderRevealedTicket({ draws: [draw] });

  expect(screen.getByText('Claim $20,000.00 in person')).toBeVisible();
  expect(screen.getByText(/by 9 Jan 2099/)).toBeVisible();
});

it('does not call a ticket a loser when a draw has an unknown status', async () => {
  await renderRevealedTicket({ draws: [buildLosingDraw({ status: 'under_review' })] });

  expect(screen.getByRole('heading', { name: 'Prizes are being calculated' })).toBeVisible();
});

it('says that a draw whose time has passed is waiting for its result', async () => {
  const draw = buildTicketDraw({ drawAt: '2020-01-04T07:00:00Z' });
  await renderTicket(buildTicket({ draws: [draw] }));

  expect(await screen.findByText('Waiting for the result')).toBeVisible();
});

it.each([
  ['paid', 'Paid to you'],
  ['expired', 'The claim period has ended'],
])('describes an in-person prize that is %s', async (prizeStatus, expectedText) => {
  await renderRevealedTicket({ draws: [buildSettledDraw({ ...IN_PERSON_PRIZE, prizeStatus })] });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('counts the draws to come on a ticket without a prize so far', async () => {
  const pendingDraws = [2202, 2203].map((number) => buildTicketDraw({ number }));
  await renderRevealedTicket({ draws: [buildLosingDraw(), ...pendingDraws] });

  expect(screen.getByRole('heading', { name: '2 draws to go' })).toBeVisible();
});

it('shows the matches of the selected draw', async () => {
  const { user } = await renderRevealedTicket({
    draws: [buildSettledDraw(), buildLosingDraw({ number: 2202 })],
  });

  await user.press(screen.getByRole('tab', { name: /^Draw 2201.*\$2\.80/ }));

  expect(screen.getByText('Division 7')).toBeVisible();
});

it.each([
  ['Play again', 'Buy'],
  ['Save as favourite', 'EditFavourite'],
  [/^Subscribe/, 'NewSubscription'],
])('passes the lines from %s to %s', async (buttonName, routeName) => {
  const selection = {
    game: 'main',
    lines: [{ numbers: [1, 2, 3, 4, 5, 6], bonus: 7 }],
    withBonus: true,
  };
  const { user, navigation } = await renderTicket(buildTicket(selection));

  await user.press(await screen.findByRole('button', { name: buttonName }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: routeName, params: selection });
});

it("says that another account's ticket was not found", async () => {
  await renderTicket(refuseWith(404, 'not_found'));

  expect(await screen.findByText('We couldn’t find that ticket')).toBeVisible();
});

import { screen } from '@testing-library/react-native';
import { buildPage } from '../fixtures/page';
import { buildLosingDraw, buildSettledDraw, buildTicket } from '../fixtures/tickets';
import { failConnection } from '../support/fakeApi';
import { renderScreen } from '../support/render';
import { TICKET_ROUTE } from './support';

function renderTickets(tickets, options) {
  return renderScreen('Tickets', { api: { 'GET /tickets': buildPage(tickets) }, ...options });
}

it('lists a ticket with a draw to come as active', async () => {
  await renderTickets([buildTicket()]);

  expect(await screen.findByRole('button', { name: /Active\. 1 line · 1 draw/ })).toBeVisible();
});

it('shows a winning and a losing Big Six ticket alike until they are watched', async () => {
  await renderTickets([
    buildTicket({ id: '1', draws: [buildSettledDraw()] }),
    buildTicket({ id: '2', draws: [buildLosingDraw()] }),
  ]);

  const rows = await screen.findAllByRole('button', { name: /Ready to watch\. 1 line/ });

  expect(rows).toHaveLength(2);
  expect(screen.queryByText(/\$2\.80/)).toBeNull();
  expect(screen.queryByLabelText(/Matched/, { includeHiddenElements: true })).toBeNull();
});

it('shows the prize of a game without a virtual draw at once', async () => {
  await renderTickets([buildTicket({ game: 'keno', draws: [buildSettledDraw()] })]);

  expect(await screen.findByText('Won $2.80')).toBeVisible();
});

it('does not call a ticket with an unknown status a loser', async () => {
  await renderTickets([buildTicket({ game: 'keno', status: 'under_review' })]);

  await screen.findByRole('button', { name: /^Keno/ });

  expect(screen.queryByText('Not a winner')).toBeNull();
});

it('shows a Big Six result that is more than 30 days old', async () => {
  const draw = buildSettledDraw({ drawAt: '2020-01-04T07:00:00Z' });
  await renderTickets([buildTicket({ draws: [draw] })]);

  expect(await screen.findByText('Won $2.80')).toBeVisible();
});

it('shows the prize in the list after the player skips the draw', async () => {
  const { user } = await renderTickets([buildTicket({ draws: [buildSettledDraw()] })]);
  await user.press(await screen.findByRole('button', { name: /Ready to watch/ }));

  await user.press(await screen.findByRole('button', { name: 'Skip to my result' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Won $2.80')).toBeVisible();
});

it('requests settled tickets for the Finished tab', async () => {
  const { user, api } = await renderTickets([]);

  await user.press(screen.getByRole('tab', { name: 'Finished' }));

  await screen.findByText('No finished tickets');
  expect(api.getRequests('GET /tickets').at(-1).query).toEqual({ status: 'settled' });
});

it('loads the next page with the cursor', async () => {
  const listTickets = ({ query }) =>
    query.cursor === 'next'
      ? buildPage([buildTicket({ id: '1', game: 'keno' })])
      : { items: [buildTicket({ id: '2' })], nextCursor: 'next' };

  await renderScreen('Tickets', { api: { 'GET /tickets': listTickets } });

  expect(await screen.findByRole('button', { name: /^Keno/ })).toBeVisible();
});

it('opens a listed ticket offline', async () => {
  const { user, api, setOnline } = await renderTickets([buildTicket()]);
  const row = await screen.findByRole('button', { name: /Active\./ });
  api.setHandler(TICKET_ROUTE, failConnection);
  await setOnline(false);

  await user.press(row);

  // Jest does not run Android's native fade-in, so a pushed screen keeps opacity 0.
  expect(await screen.findByText('4821 0937 5518 2604 7773')).toBeOnTheScreen();
});

it('does not show a failed request as an empty list', async () => {
  await renderScreen('Tickets', { api: { 'GET /tickets': failConnection } });

  expect(await screen.findByText('We couldn’t load tickets')).toBeVisible();
});

it('asks a guest to sign in and requests no tickets', async () => {
  const { api } = await renderTickets([], { isSignedIn: false });

  expect(screen.getByText('Your tickets, checked for you')).toBeVisible();
  expect(api.getRequests('GET /tickets')).toHaveLength(0);
});

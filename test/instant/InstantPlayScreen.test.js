import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  buildInstantGamesPage,
  buildInstantPlay,
  buildScratchPlay,
  buildWheelPlay,
} from '../fixtures/instant';
import { failConnection, refuseWith } from '../support/fakeApi';
import { renderScreen } from '../support/render';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const REVEAL_ROUTE = 'POST /instant/plays/{id}/reveal';
const REVEALED_AT = '2027-01-11T01:15:00Z';

const findButton = (name) => screen.findByRole('button', { name });

async function renderPlay(play = buildInstantPlay(), { api, ...options } = {}) {
  const view = await renderScreen('InstantPlay', {
    params: { playId: play.id },
    api: {
      'GET /instant/games': buildInstantGamesPage(),
      'GET /instant/plays/{id}': play,
      [REVEAL_ROUTE]: { ...play, revealedAt: REVEALED_AT },
      ...api,
    },
    ...options,
  });
  return { ...view, pressButton: async (name) => view.user.press(await findButton(name)) };
}

beforeEach(() => useReducedMotion.mockReturnValue(true));

describe('the reveal', () => {
  it('shows and reports no result while a shell is closed', async () => {
    const { api, pressButton } = await renderPlay();

    await pressButton('Shell 1, closed');

    expect(await findButton('Shell 1, $10')).toBeOnTheScreen();
    expect(screen.queryByText(/You won/)).toBeNull();
    expect(api.getRequests(REVEAL_ROUTE)).toHaveLength(0);
  });

  it('marks a match only when its third shell opens', async () => {
    const { pressButton } = await renderPlay();
    await pressButton('Shell 1, closed');
    await pressButton('Shell 5, closed');
    await findButton('Shell 5, $10');
    expect(screen.queryByRole('button', { name: /matched/ })).toBeNull();

    await pressButton('Shell 9, closed');

    expect(await screen.findAllByRole('button', { name: /matched/ })).toHaveLength(3);
  });

  it('reports the end once after Reveal all', async () => {
    const { api, pressButton } = await renderPlay();

    await pressButton('Reveal all');

    expect(await screen.findByText('$10.00 was paid into your wallet')).toBeOnTheScreen();
    await waitFor(() => expect(api.getRequests(REVEAL_ROUTE)).toHaveLength(1));
  });

  it('announces the result to a screen reader', async () => {
    const { pressButton } = await renderPlay();

    await pressButton('Reveal all');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('You won $10');
  });

  it('resumes with the same shells open after a restart', async () => {
    const { services, pressButton } = await renderPlay();
    await pressButton('Shell 3, closed');
    screen.unmount();

    await renderPlay(buildInstantPlay(), { services: { storage: services.storage } });

    expect(await findButton('Shell 3, $500')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /closed/ })).toHaveLength(8);
  });

  it('reports a reveal that ended offline on reconnection', async () => {
    const { api, pressButton, setOnline } = await renderPlay();
    await findButton('Reveal all');
    await setOnline(false);
    await pressButton('Reveal all');
    await screen.findByText('Your $10.00 is safe');

    await setOnline(true);

    await waitFor(() => expect(api.getRequests(REVEAL_ROUTE)).toHaveLength(1));
  });

  it('retries a failed report on request', async () => {
    const { api, pressButton } = await renderPlay(undefined, {
      api: { [REVEAL_ROUTE]: failConnection },
    });
    await pressButton('Reveal all');
    await findButton('Try again');
    api.setHandler(REVEAL_ROUTE, buildInstantPlay({ revealedAt: REVEALED_AT }));

    await pressButton('Try again');

    expect(await screen.findByText('$10.00 was paid into your wallet')).toBeOnTheScreen();
  });

  it('offers no purchase before it ends', async () => {
    const { pressButton } = await renderPlay();

    await pressButton('Prizes and odds');

    expect(await screen.findByText('1 in 250,000')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Play/ })).toBeNull();
  });

  it('lets a screen reader uncover a scratch spot', async () => {
    await renderPlay(buildScratchPlay());

    fireEvent(await findButton('Spot 2, covered'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(await findButton('Spot 2, Gold coin, $10')).toBeOnTheScreen();
  });
});

describe('the wheel', () => {
  afterEach(() => jest.useRealTimers());

  it('withholds the result until it stops', async () => {
    useReducedMotion.mockReturnValue(false);
    await renderPlay(buildWheelPlay([1], 200));
    const wheel = await findButton('Spin the wheel');
    jest.useFakeTimers();

    fireEvent.press(wheel);
    await act(() => jest.advanceTimersByTimeAsync(3000));
    expect(screen.queryByText('You won $2')).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(500));

    expect(screen.getByText('You won $2')).toBeOnTheScreen();
  });

  it('waits for a second press to spin the star wheel', async () => {
    const { pressButton } = await renderPlay(buildWheelPlay([3, 1], 300));

    await pressButton('Spin the wheel');
    await pressButton('Spin the star wheel');

    expect(await findButton('Stopped on $3')).toBeOnTheScreen();
  });
});

describe('a finished play', () => {
  const renderFinishedPlay = (overrides, options) =>
    renderPlay(buildInstantPlay({ revealedAt: REVEALED_AT, ...overrides }), options);

  it.each([
    [1000, 'You won $10', 1],
    [200, 'You got $2 back', 0],
    [0, 'No prize this time', 0],
  ])('with %i cents reads "%s" with %i confetti layers', async (prizeCents, title, layerCount) => {
    await renderFinishedPlay({ prizeCents, prizeStatus: prizeCents ? 'paid' : null });

    await screen.findByText(title);

    const layers = screen.queryAllByTestId('confetti', { includeHiddenElements: true });
    expect(layers).toHaveLength(layerCount);
  });

  it.each([
    ['claim_in_person', /collect it by 11 Jan 2028/],
    ['paid', '$5,000.00 was paid in person'],
    ['expired', 'This prize has expired'],
  ])('explains an in-person prize that is %s', async (prizeStatus, expectedText) => {
    await renderFinishedPlay({ prizeCents: 500_000, prizeStatus, claimBy: '2028-01-11T10:59:59Z' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('gives the reference for claiming a prize in person', async () => {
    const { pressButton } = await renderFinishedPlay({
      prizeCents: 500_000,
      prizeStatus: 'claim_in_person',
      claimBy: '2028-01-11T10:59:59Z',
    });

    await pressButton('How to claim');

    expect(await screen.findByText('instant-12')).toBeOnTheScreen();
  });

  it('starts a covered card after Play again is confirmed', async () => {
    const nextPlay = buildInstantPlay({ id: '13' });
    const { pressButton } = await renderFinishedPlay(
      {},
      { api: { 'POST /instant/play': nextPlay } },
    );

    await pressButton('Play again');
    await pressButton('Play for $2.00');

    expect(await screen.findAllByRole('button', { name: /closed/ })).toHaveLength(9);
  });
});

it('says when the play does not exist', async () => {
  await renderPlay(undefined, { api: { 'GET /instant/plays/{id}': refuseWith(404, 'not_found') } });

  expect(await screen.findByText('We couldn’t find this game')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { HELP_TOPICS } from '../../constants/help';
import { STACK_ROUTES } from '../../navigation/routes';
import { renderScreen } from '../support/render';
import { pressButton } from './support';

it('shows an answer when its question is pressed', async () => {
  const { user } = await renderScreen('Help', { isSignedIn: false });
  expect(screen.queryByText(/still with your bank/)).toBeNull();

  await pressButton(user, 'My top-up hasn’t appeared');

  expect(screen.getByText(/still with your bank/)).toBeOnTheScreen();
});

it('links only to routes that exist', () => {
  const linkedRoutes = HELP_TOPICS.flatMap(({ questions }) =>
    questions.flatMap(({ link }) => link?.route ?? []),
  );

  expect(STACK_ROUTES.map(({ name }) => name)).toEqual(expect.arrayContaining(linkedRoutes));
});

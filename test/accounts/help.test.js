import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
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

it('opens an email to support to arrange a claim', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { user } = await renderScreen('Help', { isSignedIn: false });
  await pressButton(user, 'How do I claim a prize in person?');

  await pressButton(user, 'Arrange a claim');

  expect(openURL).toHaveBeenCalledWith('mailto:support@fantail.test?subject=Claiming%20a%20prize');
});

it('links only to routes that exist', () => {
  const linkedRoutes = HELP_TOPICS.flatMap(({ questions }) =>
    questions.flatMap(({ link }) => link?.route ?? []),
  );

  expect(STACK_ROUTES.map(({ name }) => name)).toEqual(expect.arrayContaining(linkedRoutes));
});

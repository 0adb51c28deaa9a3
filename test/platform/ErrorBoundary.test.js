import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import ErrorBoundary from '../../components/app/ErrorBoundary';

const renderContent = jest.fn();

function Content() {
  return renderContent();
}

beforeEach(() => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderContent.mockImplementation(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

it('shows a message in place of a screen that throws', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('mounts the app again on request', async () => {
  renderContent.mockReturnValue(<Text>Home</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

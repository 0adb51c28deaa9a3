import { screen, waitFor } from '@testing-library/react-native';
import InboxButton from '../../components/navigation/InboxButton';
import { buildPage } from '../fixtures/page';
import { buildPlayer } from '../fixtures/player';
import { failConnection } from '../support/fakeApi';
import { renderComponent, renderScreen } from '../support/render';

function buildNotification(overrides) {
  return {
    id: '12',
    kind: 'insufficient_funds',
    ref: '5',
    title: 'Not enough funds for your Big Six subscription',
    body: 'Your ticket costs $6.00.',
    createdAt: '2027-01-09T06:30:00Z',
    readAt: null,
    ...overrides,
  };
}

function renderInbox(notifications) {
  return renderScreen('Inbox', {
    api: {
      'GET /me': buildPlayer({ unreadNotificationCount: notifications.length }),
      'GET /notifications': buildPage(notifications),
      'POST /notifications/{id}/read': null,
      'POST /notifications/read': null,
    },
  });
}

const findUnreadMessage = () => screen.findByRole('button', { name: /^Unread\. Not enough/ });

it('shows the unread count on the bell', async () => {
  await renderComponent(<InboxButton />, {
    api: { 'GET /me': buildPlayer({ unreadNotificationCount: 3 }) },
  });

  expect(await screen.findByRole('button', { name: 'Inbox, 3 unread' })).toBeOnTheScreen();
});

it('opens the screen that a message is about', async () => {
  const { user, navigation } = await renderInbox([buildNotification()]);

  await user.press(await findUnreadMessage());

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SubscriptionDetail',
    params: { subscriptionId: '5' },
  });
});

it('marks an opened message as read', async () => {
  const { user, api } = await renderInbox([buildNotification()]);

  await user.press(await findUnreadMessage());

  await waitFor(() => expect(api.getRequests('POST /notifications/12/read')).toHaveLength(1));
});

it('marks all as read up to the newest message shown', async () => {
  const { user, api } = await renderInbox([buildNotification(), buildNotification({ id: '9' })]);

  await user.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await screen.findByText('All marked as read');
  expect(api.getRequests('POST /notifications/read')[0].body).toEqual({ throughId: '12' });
});

it('does not show a failed request as an empty inbox', async () => {
  await renderScreen('Inbox', { api: { 'GET /notifications': failConnection } });

  expect(await screen.findByText(/load your inbox/)).toBeOnTheScreen();
});

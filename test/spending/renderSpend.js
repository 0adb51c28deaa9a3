import { screen } from '@testing-library/react-native';
import { Button, Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useSpend } from '../../hooks/useSpend';
import { STACK_ROUTES } from '../../navigation/routes';
import { renderStack } from '../support/render';

export const SPEND_ROUTE = 'POST /tickets';
export const RESOLVE_ROUTE = 'POST /idempotency-keys/{key}/resolve';
export const TICKET = { id: 'ticket-1', costCents: 600 };
export const COMPLETED_RESOLUTION = { status: 'completed', ticket: TICKET };
export const VOID_RESOLUTION = { status: 'void' };

// These screens belong to other features; the tests check only that they are opened.
const DESTINATION_NAMES = ['SignIn', 'TopUp', 'TicketDetail', 'SaferPlay', 'VerifyIdentity'];
const BlankScreen = () => null;

function SpendButton({ kind, onSuccess }) {
  const { api } = useServices();
  const { submit, isPending, error } = useSpend({
    kind,
    send: ({ location, idempotencyKey }) =>
      api.POST('/tickets', {
        params: { header: { 'Idempotency-Key': idempotencyKey } },
        body: { location },
      }),
    onSuccess: (outcome) => onSuccess(outcome),
  });
  return (
    <>
      <Button label="Buy" busy={isPending} onPress={() => submit()} />
      {error && <Text>{`Screen error: ${error.code}`}</Text>}
    </>
  );
}

/** Renders a screen with one Buy button that calls `useSpend`, above a blank screen. */
export async function renderSpend({ kind = 'ticket', api, ...options } = {}) {
  const onSuccess = jest.fn();
  const SpendScreen = () => <SpendButton kind={kind} onSuccess={onSuccess} />;
  const routes = [
    ...STACK_ROUTES.filter(({ name }) => name === 'LocationGate'),
    ...['Start', ...DESTINATION_NAMES].map((name) => ({ name, getComponent: () => BlankScreen })),
    { name: 'Spend', getComponent: () => SpendScreen },
  ];
  const app = await renderStack([{ name: 'Start' }, { name: 'Spend' }], {
    ...options,
    routes,
    api: { [SPEND_ROUTE]: TICKET, ...api },
  });
  const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, onSuccess, pressButton };
}

import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { LineRow } from '../../components/games';
import { Button, FormField, showToast, SignInRequired, Text, TextField } from '../../components/ui';
import { renderComponent } from '../support/render';

function RequiredNameForm() {
  const { control, handleSubmit } = useForm();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        rules={{ required: 'Enter your name.' }}
      />
      <Button label="Save" onPress={handleSubmit(() => {})} />
    </>
  );
}

it('ignores a press on a busy button', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(<Button busy label="Save" onPress={onPress} />);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

it('reveals a password on request', async () => {
  const { user } = await renderComponent(<TextField label="Password" secureTextEntry />);
  await user.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('shows a validation message with its field', async () => {
  const { user } = await renderComponent(<RequiredNameForm />);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your name.');
});

it("runs a toast's action", async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(<Text>Favourites</Text>);
  await act(async () => showToast('Favourite deleted', { action: { label: 'Undo', onPress } }));
  await user.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('hides the content of a player feature from a guest', async () => {
  await renderComponent(
    <SignInRequired icon="wallet" title="Your wallet">
      <Text>$20.00</Text>
    </SignInRequired>,
    { isSignedIn: false },
  );
  expect(screen.queryByText('$20.00')).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it("tells a screen reader which of a line's numbers matched", async () => {
  const line = { numbers: [3, 9, 14, 18, 27, 35], bonus: 7 };
  await renderComponent(
    <LineRow
      game="main"
      index={1}
      line={line}
      match={{ indexes: [0, 2], extraIndex: 3, bonus: true }}
    />,
  );
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Line B: 3, 9, 14, 18, 27, 35. Bonus Ball 7. Matched 3, 14, Extra 18, Bonus Ball',
  );
});

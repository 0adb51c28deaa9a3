import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildPlayer } from '../fixtures/player';

export const SIGNED_IN_RESPONSE = { token: 'token-2', player: buildPlayer() };

export function buildUnverifiedPlayer(overrides) {
  return buildPlayer({ verified: false, identityStatus: 'required', ...overrides });
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of each field of `valuesByLabel`. */
export async function fillFields(user, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await user.paste(await screen.findByLabelText(label), value);
  }
}

function FakePicker({ label, onChange }) {
  return <TextInput aria-label={`${label} picker`} onChangeText={onChange} />;
}

export function createFakeDatePicker({ isDialog = false } = {}) {
  return { Picker: FakePicker, isDialog };
}

export async function turnDatePicker(user, date) {
  await pressButton(user, /^Date of birth/);
  fireEvent.changeText(screen.getByLabelText('Date of birth picker'), date);
}

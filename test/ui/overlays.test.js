import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { BottomSheet } from '../../components/ui';
import { showRefusal } from '../../state/spending';
import { renderComponent } from '../support/render';

function OpenSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <BottomSheet visible={isVisible} title="Sheet title" onClose={() => setIsVisible(false)} />
  );
}

async function requestDialogBehindSheet() {
  const view = await renderComponent(<OpenSheet />);
  await act(async () => showRefusal({ code: 'offline' }));
  return view;
}

it('holds a dialog back while a sheet is open', async () => {
  await requestDialogBehindSheet();
  expect(screen.queryByText('You’re offline')).toBeNull();
});

it('shows the waiting dialog when the sheet closes', async () => {
  const { user } = await requestDialogBehindSheet();
  await user.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('hides a sheet while another screen covers its own', async () => {
  const { navigation } = await renderComponent(<OpenSheet />);
  await act(async () => navigation.navigate('Terms'));
  expect(screen.queryByText('Sheet title', { includeHiddenElements: true })).toBeNull();
});

import { act, screen, waitFor } from '@testing-library/react-native';
import VerificationBanner from '../../components/accounts/VerificationBanner';
import { buildPlayer } from '../fixtures/player';
import { failConnection } from '../support/fakeApi';
import { createFakePhotoPicker, TEST_PHOTO } from '../support/fakeServices';
import { renderComponent, renderScreen } from '../support/render';
import { buildUnverifiedPlayer, pressButton } from './support';

const IN_REVIEW_PLAYER = buildUnverifiedPlayer({ identityStatus: 'inReview' });

function renderIdentityCheck({
  player = buildUnverifiedPlayer(),
  upload = IN_REVIEW_PLAYER,
  picker,
} = {}) {
  return renderScreen('VerifyIdentity', {
    api: { 'GET /me': player, 'POST /me/identity-document': upload },
    services: { photoPicker: createFakePhotoPicker(picker) },
  });
}

async function sendPhoto(user) {
  await pressButton(user, 'Take photo');
  await pressButton(user, 'Send for review');
}

describe('the verification banner', () => {
  it('leads to the identity check', async () => {
    const { user, navigation } = await renderComponent(<VerificationBanner />, {
      api: { 'GET /me': buildUnverifiedPlayer() },
    });

    await pressButton(user, /Verification pending/);

    expect(navigation.getCurrentRoute().name).toBe('VerifyIdentity');
  });

  it('disappears when the server announces the verification', async () => {
    const { api, services } = await renderComponent(<VerificationBanner />, {
      api: { 'GET /me': IN_REVIEW_PLAYER },
    });
    await screen.findByText('We’re checking your ID');
    api.setHandler('GET /me', buildPlayer());

    act(() => services.liveEvents.connection.onRefresh({ resources: ['player'] }));

    await waitFor(() => expect(screen.queryByText('We’re checking your ID')).toBeNull());
  });
});

describe('the identity check', () => {
  it('shows the review state once the photo is sent', async () => {
    const { user } = await renderIdentityCheck();

    await sendPhoto(user);

    expect(await screen.findByText('We’re checking your ID')).toBeOnTheScreen();
  });

  it('deletes the sent photo from the phone', async () => {
    const { user, services } = await renderIdentityCheck();

    await sendPhoto(user);

    await waitFor(() => expect(services.photoPicker.deletePhoto).toHaveBeenCalledWith(TEST_PHOTO));
  });

  it('keeps the photo when the upload fails', async () => {
    const { user } = await renderIdentityCheck({ upload: failConnection });

    await sendPhoto(user);

    expect(await screen.findByText(/couldn’t reach Fantail/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your ID photo')).toBeOnTheScreen();
  });

  it('offers Settings when the camera is refused', async () => {
    const { user } = await renderIdentityCheck({
      picker: { requestCameraPermission: async () => false },
    });

    await pressButton(user, 'Take photo');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('says so when a photo cannot be opened', async () => {
    const { user } = await renderIdentityCheck({
      picker: { choosePhoto: () => Promise.reject(new Error('Decoding failed')) },
    });

    await pressButton(user, 'Choose photo');

    expect(await screen.findByText(/couldn’t open that photo/)).toBeOnTheScreen();
  });

  it('gives the reason for a rejection', async () => {
    await renderIdentityCheck({
      player: buildUnverifiedPlayer({
        identityStatus: 'rejected',
        identityRejectionReason: 'expired',
      }),
    });

    expect(await screen.findByText(/That ID has expired/)).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as help from '../../constants/help';
import { buildScanResult, buildWinningDraw, SERIAL } from '../fixtures/scans';
import { renderScreen } from '../support/render';

jest.mock('../../constants/help', () => ({ __esModule: true, SUPPORT_EMAIL: null }));

async function openClaimSteps({ supportEmail = null } = {}) {
  jest.replaceProperty(help, 'SUPPORT_EMAIL', supportEmail);
  const draws = [buildWinningDraw({ prizeCents: 2_000_000, prizeStatus: 'claim_in_person' })];
  const context = await renderScreen('ScanResult', {
    params: { serial: SERIAL },
    api: { 'POST /tickets/scan': buildScanResult('winner', { draws }) },
  });
  await context.user.press(await screen.findByRole('button', { name: 'How to claim' }));
  return context;
}

it('says what to bring and by when', async () => {
  await openClaimSteps();

  expect(await screen.findByText('3. Collect by 9 Jan 2099')).toBeOnTheScreen();
  expect(screen.getByText('Bring the paper ticket and photo ID.')).toBeOnTheScreen();
});

it('opens an email to the support address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { user } = await openClaimSteps({ supportEmail: 'prizes@example.com' });

  await user.press(await screen.findByRole('button', { name: 'Email Fantail' }));

  expect(openUrl).toHaveBeenCalledWith('mailto:prizes@example.com');
});

it('leads to the stores when the build has no support address', async () => {
  const { user, navigation } = await openClaimSteps();

  await user.press(await screen.findByRole('button', { name: 'Find a store' }));

  expect(navigation.getCurrentRoute().name).toBe('Stores');
});

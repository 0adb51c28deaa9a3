import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildScanResult, buildWinningDraw, SERIAL } from '../fixtures/scans';
import { renderScreen } from '../support/render';

async function openClaimSteps() {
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
  const { user } = await openClaimSteps();

  await user.press(await screen.findByRole('button', { name: 'Email Fantail' }));

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:support@fantail\.test\?subject=Claiming/),
  );
});

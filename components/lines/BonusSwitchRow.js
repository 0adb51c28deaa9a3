import { gameColors } from '../../styles/theme';
import { formatCents, formatJackpot } from '../../utils/money';
import { SwitchRow } from '../ui';

export default function BonusSwitchRow({ editor, showJackpot = false }) {
  const { bonusRules, withBonus, setWithBonus } = editor;
  const jackpotCents = showJackpot && bonusRules?.nextDraw?.jackpotCents;
  const details = [
    bonusRules && `Adds ${formatCents(bonusRules.linePriceCents)} a line`,
    jackpotCents && `${formatJackpot(jackpotCents)} jackpot`,
  ];

  return (
    <SwitchRow
      title="Bonus Ball"
      subtitle={details.filter(Boolean).join(' · ')}
      color={gameColors.bonus}
      value={withBonus}
      onChange={setWithBonus}
    />
  );
}

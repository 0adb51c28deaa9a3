import { GAMES } from '../../constants/games';
import { formatTopPrize } from '../../utils/prizeTables';
import { CloseTime } from '../games';
import { ListCard, ListRow } from '../ui';

export default function GameRows({ games, onSelect }) {
  return (
    <ListCard>
      {games.map((rules) => {
        const { name, icon, color } = GAMES[rules.code];
        const topPrize = formatTopPrize(rules);
        return (
          <ListRow
            key={rules.code}
            icon={icon}
            iconColor={color}
            title={name}
            subtitle={<CloseTime rules={rules} />}
            value={topPrize ?? 'To be\nannounced'}
            valueColor={topPrize ? color : 'dim'}
            onPress={() => onSelect(rules.code)}
          />
        );
      })}
    </ListCard>
  );
}

import { GAMES } from '../../constants/games';
import { formatGameName } from '../../utils/games';
import Text from '../ui/Text';

export default function GameLabel({ game, withBonus, style }) {
  return (
    <Text variant="overline" color={GAMES[game].color} style={style}>
      {formatGameName(game, withBonus)}
    </Text>
  );
}

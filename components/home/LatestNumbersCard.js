import { useNavigation } from '@react-navigation/native';

import { formatWeekday } from '../../utils/time';
import { OfficialNumbers } from '../games';
import { Card, SectionHeading } from '../ui';

export default function LatestNumbersCard({ draw }) {
  const navigation = useNavigation();

  return (
    <Card>
      <SectionHeading
        title={`${formatWeekday(draw.drawAt)}’s numbers`}
        action={{ label: 'All results', onPress: () => navigation.navigate('Results') }}
      />
      <OfficialNumbers
        game="main"
        numbers={draw.result}
        extraBall={draw.extraBall}
        bonusBall={draw.bonusBall}
        size={42}
      />
    </Card>
  );
}

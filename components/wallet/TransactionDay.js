import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatRelativeDay } from '../../utils/time';
import { describeTransaction } from '../../utils/transactions';
import { ListCard, ListRow, SectionHeading } from '../ui';
import TransactionAmount from './TransactionAmount';

export default function TransactionDay({ day, nowMs }) {
  const navigation = useNavigation();

  return (
    <View style={styles.day}>
      <SectionHeading variant="overline" title={formatRelativeDay(day.at, nowMs)} />
      <ListCard>
        {day.transactions.map((transaction) => {
          const { icon, color, title, subtitle } = describeTransaction(transaction);
          return (
            <ListRow
              key={transaction.id}
              icon={icon}
              iconColor={color}
              title={title}
              subtitle={subtitle}
              right={<TransactionAmount transaction={transaction} variant="label" color={color} />}
              chevron={false}
              onPress={() =>
                navigation.navigate('TransactionDetail', { transactionId: transaction.id })
              }
            />
          );
        })}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { ListCard, ListRow, SectionHeading } from '../ui';

/** Each of `items` holds ListRow props and the `route` that the row opens. */
export default function MenuSection({ title, items }) {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeading variant="overline" title={title} style={styles.heading} />
      <ListCard>
        {items.map(({ route, ...rowProps }) => (
          <ListRow key={route} onPress={() => navigation.navigate(route)} {...rowProps} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});

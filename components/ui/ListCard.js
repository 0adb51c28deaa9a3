import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with a divider between each pair. */
export default function ListCard({ children, style }) {
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});

import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/theme';
import { createRange } from '../../utils/arrays';
import { Skeleton, SkeletonRows } from '../ui';

export default function HomeSkeleton() {
  return (
    <>
      <Skeleton height={182} radius={radii.hero} />
      <View style={styles.tiles}>
        {createRange(1, 5).map((position) => (
          <Skeleton key={position} width="16%" height={58} radius={radii.card} />
        ))}
      </View>
      <SkeletonRows count={3} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xl },
});

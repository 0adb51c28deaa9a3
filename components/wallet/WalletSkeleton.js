import { radii } from '../../styles/theme';
import { Skeleton, SkeletonRows } from '../ui';

export default function WalletSkeleton({ heroHeight = 170, rowCount = 4 }) {
  return (
    <>
      <Skeleton height={heroHeight} radius={radii.hero} />
      <Skeleton height={70} radius={radii.card} />
      <SkeletonRows count={rowCount} />
    </>
  );
}

import { View } from 'react-native';
import { Gradient, ListSkeleton, Skeleton } from '../../../components';
import useStyles from './styles';

export function OverviewSkeleton() {
  const styles = useStyles();
  return (
    <View>
      <Gradient isHorizontal style={styles.skeletonHero}>
        <Skeleton isOnHeader width={110} />
        <Skeleton isOnHeader width={230} height={34} radius={10} />
        <Skeleton isOnHeader height={72} radius={10} />
      </Gradient>
      <ListSkeleton rowCount={4} style={styles.skeletonList} />
    </View>
  );
}

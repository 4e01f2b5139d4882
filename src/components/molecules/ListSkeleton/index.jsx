import { View } from 'react-native';
import { Card } from '../../atoms/Card';
import { Skeleton } from '../../atoms/Skeleton';
import useStyles from './styles';

export function ListSkeleton({ rowCount = 6, style }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={12} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={10} />
          </View>
          <Skeleton width={64} />
        </View>
      ))}
    </Card>
  );
}

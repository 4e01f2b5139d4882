import { View } from 'react-native';
import { Text } from '../../atoms/Text';
import useStyles from './styles';

export function SectionHeader({ title, detail, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

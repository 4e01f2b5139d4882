import { View } from 'react-native';
import { useTheme } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import useStyles from './styles';

/** A tinted square that holds an `icon` or a short `text`. */
export function IconTile({ icon, text, tone = 'primary', size = 40 }) {
  const styles = useStyles();
  const { color, backgroundColor } = useTheme().tones[tone];
  const dimensions = { minWidth: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, dimensions, { backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      )}
    </View>
  );
}

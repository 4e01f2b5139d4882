import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, useTheme } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import useStyles from './styles';

/** A soft label. With `onPress` it is a button with a full touch target around it. */
export function Pill({ label, tone = 'neutral', icon, iconColor, onPress, style, ...buttonProps }) {
  const styles = useStyles();
  const { color, backgroundColor } = useTheme().tones[tone];
  const pill = (
    <View style={[styles.pill, { backgroundColor }, onPress ? styles.pressable : style]}>
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 9 : 13} color={iconColor ?? color} />}
      <Text
        variant="smallStrong"
        color={color}
        {...(tone === 'header' && { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE })}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable {...buttonProps} onPress={onPress} style={[styles.target, style]}>
      {pill}
    </Touchable>
  );
}

import { View } from 'react-native';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import useStyles from './styles';

/** `isOnHeader` draws the icon in white on a translucent circle. */
export function IconButton({
  icon,
  label,
  color = 'text',
  size = 22,
  isOnHeader,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View style={isOnHeader && styles.circle}>
        <Icon name={icon} size={size} color={isOnHeader ? 'onHeader' : color} />
      </View>
    </Touchable>
  );
}

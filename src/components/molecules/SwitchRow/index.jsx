import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ListRow } from '../ListRow';
import useStyles from './styles';

/** A `ListRow` that is a switch across its whole width. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  function toggleValue() {
    selectionAsync();
    onChange(!isOn);
  }
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

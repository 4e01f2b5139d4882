import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../../theme';
import { FittedText } from '../FittedText';
import useStyles from './styles';

/**
 * A `FittedText` that is highlighted when its `value` changes. In a recycled row, `identity` tells
 * a changed figure from another record's.
 */
export function Figure({ value, identity, variant = 'subtitle', color = 'text', style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const highlightStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const previous = useRef({ value, identity });

  useEffect(() => {
    const hasChanged = previous.current.identity === identity && previous.current.value !== value;
    previous.current = { value, identity };
    // Reanimated skips to the final value when the system reduces motion.
    if (hasChanged) {
      opacity.set(
        withSequence(withTiming(0.2, { duration: 120 }), withTiming(0, { duration: 900 })),
      );
    }
  }, [value, identity, opacity]);

  const backgroundColor = color === 'onHeader' ? colors.onHeader : colors.primary;
  return (
    <View style={[styles.figure, style]}>
      <Animated.View style={[styles.highlight, { backgroundColor }, highlightStyle]} />
      <FittedText {...props} isTabular variant={variant} color={color}>
        {value}
      </FittedText>
    </View>
  );
}

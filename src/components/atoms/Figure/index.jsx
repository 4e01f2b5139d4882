import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { textVariants, useTheme } from '../../../theme';
import { Text } from '../Text';
import useStyles from './styles';

// The mean advance of a character in an amount, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.56;
const HORIZONTAL_MARGINS = 66;
// Longer text, such as a name, wraps at this size.
const MIN_FONT_SIZE = 13;

/**
 * A number that is highlighted when it changes, and shrinks to fit the screen's width. In a
 * recycled row, `identity` tells a changed figure from another record's.
 */
export function Figure({ value, identity, variant = 'subtitle', color = 'text', style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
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

  const { fontSize } = textVariants[variant];
  const maxFontSize = Math.max(
    (width - HORIZONTAL_MARGINS) / (value.length * CHARACTER_WIDTH_RATIO),
    MIN_FONT_SIZE,
  );
  const isTooWide = fontSize * fontScale > maxFontSize;
  const backgroundColor = color === 'onHeader' ? colors.onHeader : colors.primary;
  return (
    <View style={[styles.figure, style]}>
      <Animated.View style={[styles.highlight, { backgroundColor }, highlightStyle]} />
      <Text
        {...props}
        isTabular
        variant={variant}
        color={color}
        allowFontScaling={!isTooWide}
        style={isTooWide && { fontSize: maxFontSize, lineHeight: maxFontSize * 1.3 }}
      >
        {value}
      </Text>
    </View>
  );
}

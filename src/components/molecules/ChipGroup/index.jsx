import { selectionAsync } from 'expo-haptics';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import useStyles from './styles';

/** A single choice among `options` ({value, label}). It scrolls from edge to edge of the screen. */
export function ChipGroup({ options, value, onChange, label, style }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  // A screen can open with a chip selected that lies beyond its edge.
  function revealChip({ nativeEvent: { layout } }) {
    const overflow = layout.x + layout.width - windowWidth;
    if (overflow > 0) scrollRef.current?.scrollTo({ x: overflow + layout.height, animated: false });
  }
  function selectOption(option) {
    selectionAsync();
    onChange(option.value);
  }
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              onLayout={isSelected ? revealChip : undefined}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <Text
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

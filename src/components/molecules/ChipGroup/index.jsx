import { selectionAsync } from 'expo-haptics';
import { ScrollView, View } from 'react-native';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import useStyles from './styles';

/** A single choice among `options` ({value, label}). It scrolls from edge to edge of the screen. */
export function ChipGroup({ options, value, onChange, label, style }) {
  const styles = useStyles();
  function selectOption(option) {
    selectionAsync();
    onChange(option.value);
  }
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <ScrollView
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
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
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

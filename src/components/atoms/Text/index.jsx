import { Text as NativeText } from 'react-native';
import { getMaxFontScale, textVariants, useTheme } from '../../../theme';

const TABULAR_NUMERALS = { fontVariant: ['tabular-nums'] };

/** `variant` names a text style and `color` a theme colour. */
export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        isTabular && TABULAR_NUMERALS,
        style,
      ]}
    />
  );
}

import { Text as NativeText } from 'react-native';
import { textVariants, useTheme } from '../../../theme';

const TABULAR_NUMERALS = { fontVariant: ['tabular-nums'] };

// Large text grows less than body text, as it does in the system's own apps.
const MAX_FONT_SCALE = { display: 1.3, headline: 1.4, title: 1.6 };

/** `variant` names a text style and `color` a theme colour. */
export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? 2}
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

import maxBy from 'lodash/maxBy';
import { useWindowDimensions } from 'react-native';
import { getMaxFontScale, textVariants } from '../../../theme';
import { Text } from '../Text';

// The mean advance of a character in an amount, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.58;
const LINE_HEIGHT_RATIO = 1.3;
// The longest amount has 16 digits; a longer run of digits is a code, which may wrap.
const NUMBER_PATTERN = /[\d.,+−]{1,22}(\u00A0₫)?/g;
// The margins and the padding of a card.
export const CARD_INSET = 66;

/** Estimates the width of one line of `text` at the system's `fontScale`. */
export function estimateTextWidth(text, variant, fontScale) {
  const fontSize = textVariants[variant].fontSize * Math.min(fontScale, getMaxFontScale(variant));
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

/**
 * Text that shrinks until its longest number fits the screen's width less `inset`, so that an
 * amount is never cut or split across lines.
 */
export function FittedText({ variant = 'body', inset = CARD_INSET, style, children, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const longestNumber = maxBy(children.match(NUMBER_PATTERN), 'length') ?? '';
  const maxWidth = width - inset;
  const isTooWide = estimateTextWidth(longestNumber, variant, fontScale) > maxWidth;
  const fontSize = maxWidth / (longestNumber.length * CHARACTER_WIDTH_RATIO);

  return (
    <Text
      {...props}
      variant={variant}
      allowFontScaling={!isTooWide}
      style={[style, isTooWide && { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
    >
      {children}
    </Text>
  );
}

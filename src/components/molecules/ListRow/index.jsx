import { useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '../../../theme';
import { Divider } from '../../atoms/Divider';
import { CARD_INSET, estimateTextWidth, FittedText } from '../../atoms/FittedText';
import { Icon } from '../../atoms/Icon';
import { IconTile } from '../../atoms/IconTile';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import useStyles from './styles';

// A tile or an avatar, and the gap after it.
const LEADING_WIDTH = 52;
const MIN_TITLE_WIDTH = 96;
const MAX_TITLE_LINE_COUNT = 2;
const MAX_SUBTITLE_LINE_COUNT = 3;

/** Whether `value` would squeeze the titles beside it into a narrow column of many lines. */
function useIsCrowded({ title, subtitle, value, inset }) {
  const { width, fontScale } = useWindowDimensions();
  const getWidth = (text, variant) => estimateTextWidth(text || '', variant, fontScale);
  const titleWidth = width - inset - getWidth(value, 'bodyStrong');
  return (
    titleWidth < MIN_TITLE_WIDTH * fontScale ||
    getWidth(title, 'bodyStrong') > titleWidth * MAX_TITLE_LINE_COUNT ||
    getWidth(subtitle, 'caption') > titleWidth * MAX_SUBTITLE_LINE_COUNT
  );
}

/**
 * A row of a card. It starts with an `icon` tile or `leading`, and ends with a `value` above
 * `detail`, or with `trailing`. The value moves under the title when both do not fit. Large text
 * takes the icon's room too.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  detail,
  trailing,
  isStruck,
  hasChevron,
  hasDivider,
  style,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  const isLargeText = useIsLargeText();
  const start = icon ? !isLargeText && <IconTile icon={icon} tone={tone} /> : leading;
  const hasValues = Boolean(value || detail);
  const isSingleColumn = hasValues && isLargeText;
  const inset = CARD_INSET + (start && !isSingleColumn ? LEADING_WIDTH : 0);
  const isCrowded = useIsCrowded({ title, subtitle, value, inset });
  const isStacked = isSingleColumn || (hasValues && isCrowded);
  const struckProps = isStruck && { color: 'textSecondary', style: styles.struck };
  return (
    <>
      {hasDivider && <Divider style={styles.divider} />}
      <Container
        accessible={Boolean(props.onPress) || !trailing}
        {...props}
        style={[
          styles.row,
          isStacked && styles.stackedRow,
          isSingleColumn && styles.singleColumn,
          style,
        ]}
      >
        {start}
        <View
          testID="row-body"
          style={[isSingleColumn ? styles.fullWidth : styles.body, !isStacked && styles.columns]}
        >
          <View style={!isStacked && styles.titles}>
            <Text variant="bodyStrong" {...struckProps}>
              {title}
            </Text>
            {subtitle ? (
              <FittedText variant="caption" color="textSecondary" inset={inset}>
                {subtitle}
              </FittedText>
            ) : null}
          </View>
          {hasValues ? (
            <View style={isStacked ? styles.stackedValues : styles.values}>
              {value ? (
                <FittedText isTabular variant="bodyStrong" inset={inset} {...struckProps}>
                  {value}
                </FittedText>
              ) : null}
              {typeof detail === 'string' ? (
                <FittedText isTabular variant="caption" color="textSecondary" inset={inset}>
                  {detail}
                </FittedText>
              ) : (
                detail
              )}
            </View>
          ) : null}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Container>
    </>
  );
}

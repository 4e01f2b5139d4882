import { View } from 'react-native';
import { Divider } from '../../atoms/Divider';
import { Icon } from '../../atoms/Icon';
import { IconTile } from '../../atoms/IconTile';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import useStyles from './styles';

/**
 * A row of a card. It starts with an `icon` tile or `leading`, and ends with a `value` above
 * `detail`, or with `trailing`. The value moves under the title when both do not fit.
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
  const struckProps = isStruck && { color: 'textSecondary', style: styles.struck };
  return (
    <>
      {hasDivider && <Divider style={styles.divider} />}
      <Container
        accessible={Boolean(props.onPress) || !trailing}
        {...props}
        style={[styles.row, style]}
      >
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.body}>
          <View style={styles.titles}>
            <Text variant="bodyStrong" {...struckProps}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {value || detail ? (
            <View style={styles.values}>
              {value ? (
                <Text isTabular variant="bodyStrong" {...struckProps}>
                  {value}
                </Text>
              ) : null}
              {typeof detail === 'string' ? (
                <Text isTabular variant="caption" color="textSecondary">
                  {detail}
                </Text>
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

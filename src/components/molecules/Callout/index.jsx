import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../../api/errors';
import { useAnnouncement } from '../../../hooks';
import { useTheme } from '../../../theme';
import { Icon } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import useStyles from './styles';

/** A tinted message with an optional `action` ({label, onPress}). `isInline` joins its two texts. */
export function Callout({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  action,
  isInline,
  isAnnounced,
  style,
}) {
  const styles = useStyles();
  const { color, backgroundColor } = useTheme().tones[tone];
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join(' '));
  const titleText = title ? (
    <Text variant="label" color={color}>
      {title}
    </Text>
  ) : null;
  return (
    <View role="alert" aria-live="polite" style={[styles.callout, { backgroundColor }, style]}>
      <View style={styles.content}>
        <Icon name={icon} size={18} color={color} />
        <View style={styles.texts}>
          {!isInline && titleText}
          {message || isInline ? (
            <Text variant="caption" color={color}>
              {isInline && title ? <>{titleText} </> : null}
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const ERROR_ICONS = {
  pairing_code_expired: 'time-outline',
  invitation_expired: 'time-outline',
  rate_limited: 'time-outline',
  network_error: 'cloud-offline-outline',
};

/** Explains a failed request, and renders nothing without one. */
export function ErrorCallout({ error, ...props }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Callout
      isAnnounced
      tone="error"
      icon={ERROR_ICONS[error.code]}
      {...describeError(t, error)}
      {...props}
    />
  );
}

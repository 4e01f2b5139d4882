import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../../api/errors';
import { useAnnouncement } from '../../../hooks';
import { useIsCompact, useTheme } from '../../../theme';
import { FittedText } from '../../atoms/FittedText';
import { Icon } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import useStyles, { ICON_SIZE } from './styles';

// The margins and padding of a callout, and its icon.
const TEXT_INSET = 82;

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
  const isCompact = useIsCompact();
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join(' '));
  const titleProps = { variant: 'label', color };
  const messageProps = { variant: 'caption', color };

  return (
    <View
      role="alert"
      aria-live={isAnnounced ? 'polite' : 'off'}
      style={[styles.callout, !isCompact && styles.columns, { backgroundColor }, style]}
    >
      <View style={[styles.content, !isCompact && styles.column]}>
        <Icon name={icon} size={ICON_SIZE} color={color} />
        <View style={styles.texts}>
          {isInline ? (
            <Text {...messageProps}>
              {title ? (
                <>
                  <Text {...titleProps}>{title}</Text>{' '}
                </>
              ) : null}
              {message}
            </Text>
          ) : (
            <>
              {title ? (
                <FittedText {...titleProps} inset={TEXT_INSET}>
                  {title}
                </FittedText>
              ) : null}
              {message ? (
                <FittedText {...messageProps} inset={TEXT_INSET}>
                  {message}
                </FittedText>
              ) : null}
            </>
          )}
        </View>
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, isCompact && styles.stackedAction]}
        >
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

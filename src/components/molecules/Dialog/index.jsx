import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../atoms/Button';
import { IconTile } from '../../atoms/IconTile';
import { Text } from '../../atoms/Text';
import { ErrorCallout } from '../Callout';
import { Overlay } from '../Overlay';
import useStyles from './styles';

/** Asks or explains something. `action` holds the props of its main `Button`. */
export function Dialog({
  isVisible,
  icon,
  tone,
  title,
  message,
  error,
  action,
  dismissLabel,
  onDismiss,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Overlay
      isVisible={isVisible}
      onDismiss={onDismiss}
      dismissable={!action?.isBusy}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
        <View style={styles.texts}>
          <IconTile icon={icon} tone={tone} size={56} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
        <ErrorCallout error={error} />
        {action && <Button variant={tone === 'error' ? 'danger' : 'primary'} {...action} />}
        <Button
          variant="text"
          label={dismissLabel ?? t(action ? 'common.cancel' : 'common.close')}
          isDisabled={action?.isBusy}
          onPress={onDismiss}
        />
      </ScrollView>
    </Overlay>
  );
}

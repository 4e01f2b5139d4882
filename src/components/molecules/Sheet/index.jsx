import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../atoms/IconButton';
import { StaleTheme } from '../../atoms/StaleTheme';
import { Text } from '../../atoms/Text';
import useStyles from './styles';

/** A bottom sheet. Its children render outside the navigator, so they cannot use its hooks. */
export function Sheet({ isVisible, title, subtitle, onDismiss, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Portal>
      <StaleTheme isStale={false}>
        <Modal
          visible={isVisible}
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.dismiss')}
          style={styles.wrapper}
          contentContainerStyle={[styles.sheet, { paddingBottom: bottom }]}
        >
          <View role="dialog" aria-label={title} style={styles.body}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="textSecondary">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('common.close')}
                onPress={onDismiss}
              />
            </View>
            <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          </View>
        </Modal>
      </StaleTheme>
    </Portal>
  );
}

import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../atoms/IconButton';
import { Text } from '../../atoms/Text';
import { Overlay } from '../Overlay';
import useStyles from './styles';

/** An `Overlay` at the bottom of the screen. */
export function Sheet({ isVisible, title, subtitle, onDismiss, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      isVisible={isVisible}
      onDismiss={onDismiss}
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
    </Overlay>
  );
}

import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/splash-icon.png';
import { Gradient, IconButton, ScrollContent, Text } from '../../../components';
import useStyles from './styles';

/** A form on a sheet below the brand. With `onBack` the brand shrinks to one line. */
export function AuthLayout({ title, subtitle, onBack, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.screen}>
      <Gradient style={[styles.backdrop, { height: top + 340 }]}>
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
      </Gradient>
      <View style={{ height: top }} />
      <ScrollContent bounces={false} contentStyle={styles.content}>
        {onBack ? (
          <View style={styles.compactBrand}>
            <IconButton
              icon="chevron-back"
              size={24}
              color="onHeader"
              label={t('common.back')}
              onPress={onBack}
              style={styles.back}
            />
            <Image accessibilityLabel="" source={logo} style={styles.compactLogo} />
            <Text variant="title" color="onHeader">
              QuanLive
            </Text>
          </View>
        ) : (
          <View style={[styles.brand, { minHeight: Math.min(height * 0.3, 280) }]}>
            <Image accessibilityLabel="" source={logo} style={styles.logo} />
            <Text variant="display" color="onHeader">
              QuanLive
            </Text>
            <Text color="onHeaderSecondary" align="center">
              {t('auth.tagline')}
            </Text>
          </View>
        )}
        <View style={styles.sheet}>
          <View style={styles.titles}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <Text color="textSecondary">{subtitle}</Text>
          </View>
          {children}
        </View>
      </ScrollContent>
    </View>
  );
}

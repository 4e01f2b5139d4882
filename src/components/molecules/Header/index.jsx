import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../atoms/Gradient';
import { IconButton } from '../../atoms/IconButton';
import { Text } from '../../atoms/Text';
import useStyles from './styles';

/**
 * The gradient header, with a back button. `children` extend the gradient, and `overlap` is a card
 * that straddles its lower edge.
 */
export function Header({ title, subtitle, trailing, overlap, isHorizontal, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <Gradient
        isHorizontal={isHorizontal}
        style={[styles.gradient, { paddingTop: top }, overlap && styles.overlappedGradient]}
      >
        <View style={styles.bar}>
          <IconButton
            icon="chevron-back"
            size={24}
            color="onHeader"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.titles}>
            <Text role="heading" variant="title" color="onHeader" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="onHeaderSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </View>
        {children ? <View style={styles.content}>{children}</View> : null}
      </Gradient>
      {overlap ? <View style={styles.overlap}>{overlap}</View> : null}
    </View>
  );
}

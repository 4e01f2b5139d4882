import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { Gradient } from '../../atoms/Gradient';
import { IconButton } from '../../atoms/IconButton';
import { Text } from '../../atoms/Text';
import useStyles from './styles';

// A longer title, such as a shop's name, does not fit one line beside a status pill.
const MAX_LARGE_TITLE_LENGTH = 18;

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
            <Text
              role="heading"
              variant={trailing && title?.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'}
              color="onHeader"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color="onHeaderSecondary"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                numberOfLines={2}
              >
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

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Avatar,
  ConnectionBanner,
  Gradient,
  IconButton,
  Text,
  Touchable,
} from '../../../components';
import { useAccount, useFormat, useShopsStore } from '../../../hooks';
import { selectShops } from '../../../stores/shopsStore';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { getChainShiftDay } from '../../../utils/chainTotals';
import useStyles from './styles';

function selectBarState(state) {
  const shops = selectShops(state);
  return {
    // The day of the figures, which after midnight is still the previous calendar date.
    shiftDay: getChainShiftDay(shops),
    // An account that holds only manager access cannot link a shop.
    canLinkShop: shops.length === 0 || shops.some(({ role }) => role === 'owner'),
  };
}

export function TopBar({ resource }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const account = useAccount();
  const { shiftDay, canLinkShop } = useShopsStore(selectBarState);

  return (
    <Gradient isHorizontal style={{ paddingTop: top }}>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <Text
            variant="caption"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={1}
          >
            {shiftDay ? formatDay(shiftDay, 'long') : account.displayName}
          </Text>
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('chain.title')}
          </Text>
        </View>
        <IconButton
          isOnHeader
          icon="add"
          label={t('chain.addShop')}
          onPress={() => navigation.navigate(canLinkShop ? 'LinkShop' : 'AcceptInvitation')}
        />
        <Touchable
          aria-label={t('profile.title')}
          onPress={() => navigation.navigate('Profile')}
          style={styles.profile}
        >
          <Avatar isOnHeader name={account.displayName} photoUrl={account.photoUrl} />
        </Touchable>
      </View>
      <ConnectionBanner resource={resource} style={styles.banner} />
    </Gradient>
  );
}

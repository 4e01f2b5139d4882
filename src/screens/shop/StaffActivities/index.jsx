import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useFormat } from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { ActivityFeed } from '../ActivityFeed';
import { ShopHeader } from '../ShopHeader';

/** The feed of one `staffName` within a `range` of shift days. */
export function StaffActivities({ route, navigation }) {
  const { shopId, staffName, range } = route.params;
  const { t } = useTranslation();
  const { formatDayRange } = useFormat();
  return (
    <Screen>
      <ShopHeader
        shopId={shopId}
        title={staffName || t('shop.unnamedStaff')}
        subtitle={joinDetails(t('activities.title'), formatDayRange(range.from, range.to))}
      />
      <ActivityFeed route={route} navigation={navigation} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getStaffSummaryResource } from '../../../api/activities';
import { Avatar, Card, Divider, ListRow, SectionHeader, Touchable } from '../../../components';
import { useFormat, useResource, useShop, useShopStatus } from '../../../hooks';
import { RangePicker, useDayRange } from '../../reports/RangePicker';
import { AmountRow } from '../AmountRow';
import { Footnote } from '../Footnote';
import { ResourceScroll } from '../ResourceBody';
import useStyles from './styles';

const PRESETS = ['today', 'week', 'thirtyDays', 'custom'];

// Each is the prefix of a count and an amount in the response.
const CATEGORIES = ['cancelled', 'editReduction', 'deleted'];

function StaffCard({ totals, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const name = totals.staffName || t('shop.unnamedStaff');
  const categories = CATEGORIES.filter((category) => totals[`${category}Count`] > 0);
  // On Android, an accessible row inside the button would be left out of the button's name.
  return (
    <Touchable onPress={onPress}>
      <Card isList>
        <ListRow
          accessible={false}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t('activities.staff.open')}
          value={formatMoney(totals.totalAmount)}
        />
        <View style={styles.categories}>
          <Divider />
          {categories.map((category) => (
            <AmountRow
              key={category}
              accessible={false}
              size="small"
              label={t(`activities.staff.${category}`, { count: totals[`${category}Count`] })}
              amount={totals[`${category}Amount`]}
            />
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

/** The By staff view of Activities. Days before the current one need online reporting. */
export function StaffSummary({ route, navigation }) {
  const { shopId } = route.params;
  const { t } = useTranslation();
  const { formatDayRange } = useFormat();
  const { shiftDay, reportingEnabled } = useShop(shopId, (shop) => ({
    shiftDay: shop.shiftDay,
    reportingEnabled: shop.reportingEnabled,
  }));
  // The presets count from today, which a summary from an ended shift day cannot tell.
  const { isPastDay } = useShopStatus(shopId);
  const dayRange = useDayRange(shiftDay, { preset: 'today' });
  const hasRange = reportingEnabled && dayRange.selection.preset !== 'today';
  const resource = useResource(
    getStaffSummaryResource(shopId, hasRange ? dayRange.range : undefined),
  );

  return (
    <>
      {reportingEnabled && !isPastDay && <RangePicker presets={PRESETS} dayRange={dayRange} />}
      <ResourceScroll
        resource={resource}
        empty={
          resource.data?.items.length === 0 && {
            icon: 'people-outline',
            title: t('activities.staff.empty.title'),
            message: t('activities.staff.empty.message'),
          }
        }
      >
        {({ from, to, items }) => (
          <>
            <SectionHeader title={formatDayRange(from, to)} detail={t('activities.staff.order')} />
            {items.map((totals) => (
              <StaffCard
                key={totals.staffName}
                totals={totals}
                onPress={() =>
                  navigation.push('StaffActivities', {
                    shopId,
                    staffName: totals.staffName,
                    range: { from, to },
                  })
                }
              />
            ))}
            <Footnote>{t('activities.staff.note')}</Footnote>
            {!reportingEnabled && <Footnote>{t('activities.staff.todayOnly')}</Footnote>}
          </>
        )}
      </ResourceScroll>
    </>
  );
}

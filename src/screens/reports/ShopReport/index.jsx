import { useTranslation } from 'react-i18next';
import { getShopReportResource } from '../../../api/reports';
import { Card, IconTile, ListRow, Screen, SectionHeader } from '../../../components';
import { useFormat, useResource, useShop } from '../../../hooks';
import { ResourceScroll } from '../../shop/ResourceBody';
import { ShopHeader } from '../../shop/ShopHeader';
import { describeGaps } from '../describeGaps';
import { getEmptyState } from '../getEmptyState';
import { LockedNotice } from '../LockedNotice';
import { RangePicker, useDayRange } from '../RangePicker';
import { createShopReportFile } from '../reportCsv';
import { ReportSkeleton, ReportSummary } from '../ReportSummary';
import { useOutdatedWarning } from '../useOutdatedWarning';

function TopItems({ items }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('reports.topItems')} detail={t('reports.byRevenue')} />
      <Card isList>
        {items.map(({ name, qty, amount }, index) => (
          <ListRow
            key={name}
            leading={<IconTile text={String(index + 1)} />}
            title={name}
            subtitle={t('reports.sold', { quantity: formatNumber(qty) })}
            value={formatMoney(amount)}
            hasDivider={index > 0}
          />
        ))}
      </Card>
    </>
  );
}

function UnlockedReport({ shopId, initialSelection, lockedNotice }) {
  const { t } = useTranslation();
  const { shopName, shiftDay, gapWarning } = useShop(shopId, (shop) => ({
    shopName: shop.name,
    shiftDay: shop.shiftDay,
    gapWarning: describeGaps(t, [shop]),
  }));
  const dayRange = useDayRange(shiftDay, initialSelection);
  const resource = useResource(getShopReportResource(shopId, dayRange.range));
  const warnings = [useOutdatedWarning(resource), gapWarning];
  // The server can refuse before the summary that says so has arrived.
  if (resource.error?.code === 'reporting_disabled') return lockedNotice;

  const createFile = () => createShopReportFile(t, { shopName, report: resource.data, warnings });
  return (
    <>
      <RangePicker dayRange={dayRange} />
      <ResourceScroll
        resource={resource}
        skeleton={<ReportSkeleton />}
        empty={getEmptyState(t, resource.data, dayRange)}
      >
        {(report) => (
          <ReportSummary report={report} today={shiftDay} createFile={createFile}>
            <TopItems items={report.topItems} />
          </ReportSummary>
        )}
      </ResourceScroll>
    </>
  );
}

/** The Reports tab. Params: `shopId`, and the range `selection` to start with. */
export function ShopReport({ route, navigation }) {
  const { shopId, selection } = route.params;
  const { t } = useTranslation();
  const reportingEnabled = useShop(shopId, (shop) => shop.reportingEnabled);
  const lockedNotice = (
    <LockedNotice
      message={t('reports.locked.message')}
      action={{ label: t('reports.locked.action'), onPress: () => navigation.navigate('Sales') }}
    />
  );
  return (
    <Screen>
      <ShopHeader shopId={shopId} title={t('reports.title')} />
      {reportingEnabled ? (
        <UnlockedReport shopId={shopId} initialSelection={selection} lockedNotice={lockedNotice} />
      ) : (
        lockedNotice
      )}
    </Screen>
  );
}

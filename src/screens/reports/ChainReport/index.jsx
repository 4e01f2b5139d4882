import { useTranslation } from 'react-i18next';
import { getChainReportResource } from '../../../api/reports';
import { Callout, Header, Screen, StaleTheme } from '../../../components';
import { useConnectionStatus, useResource, useShopsStore } from '../../../hooks';
import { isDisconnected } from '../../../stores/connectionStore';
import { selectShops } from '../../../stores/shopsStore';
import { getChainShiftDay } from '../../../utils/chainTotals';
import { ResourceScroll } from '../../shop/ResourceBody';
import { describeGaps } from '../describeGaps';
import { getEmptyState } from '../getEmptyState';
import { LockedNotice } from '../LockedNotice';
import { RangePicker, useDayRange } from '../RangePicker';
import { createChainReportFile } from '../reportCsv';
import { ReportSkeleton, ReportSummary } from '../ReportSummary';
import { useOutdatedWarning } from '../useOutdatedWarning';
import { ShopRanking } from './ShopRanking';
import useStyles from './styles';

const selectReportingShops = (state) =>
  selectShops(state).filter(({ reportingEnabled }) => reportingEnabled);

function UnlockedReport({ today, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dayRange = useDayRange(today);
  const resource = useResource(getChainReportResource(dayRange.range));
  const report = resource.data;
  // A shop that has caught up is still missing from the report until it is refetched.
  const incompleteShopIds = resource.isBehind ? report.incompleteShopIds : [];
  const gapWarning = useShopsStore((state) =>
    describeGaps(t, selectReportingShops(state), incompleteShopIds),
  );
  const excludedNames = report?.excludedShops.map(({ name }) => name).join(', ');
  const exclusionWarning = excludedNames && t('reports.chain.excluded', { names: excludedNames });
  const warnings = [useOutdatedWarning(resource), exclusionWarning, gapWarning];

  const openShop = (shopId) =>
    navigation.push('Shop', {
      shopId,
      screen: 'Reports',
      params: { selection: dayRange.selection },
    });

  return (
    <>
      <RangePicker dayRange={dayRange} />
      <ResourceScroll
        resource={resource}
        skeleton={<ReportSkeleton />}
        empty={getEmptyState(t, report, dayRange)}
        header={
          <>
            {exclusionWarning ? (
              <Callout
                tone="neutral"
                icon="lock-closed-outline"
                message={exclusionWarning}
                style={styles.warning}
              />
            ) : null}
            {report && gapWarning ? <Callout message={gapWarning} style={styles.warning} /> : null}
          </>
        }
      >
        {() => (
          <ReportSummary
            report={report}
            today={today}
            createFile={() => createChainReportFile(t, { report, warnings })}
          >
            <ShopRanking report={report} onOpenShop={openShop} />
          </ReportSummary>
        )}
      </ResourceScroll>
    </>
  );
}

export function ChainReport({ navigation }) {
  const { t } = useTranslation();
  const isStale = isDisconnected(useConnectionStatus());
  const { shopCount, today } = useShopsStore((state) => {
    const shops = selectReportingShops(state);
    return {
      shopCount: shops.length,
      today: getChainShiftDay(shops),
    };
  });
  return (
    <StaleTheme isStale={isStale}>
      <Screen>
        <Header
          title={t('chain.report')}
          subtitle={shopCount > 0 && t('common.shopCount', { count: shopCount })}
        />
        {shopCount > 0 ? (
          <UnlockedReport today={today} navigation={navigation} />
        ) : (
          <LockedNotice message={t('reports.chain.locked')} />
        )}
      </Screen>
    </StaleTheme>
  );
}

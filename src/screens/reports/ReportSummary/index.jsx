import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Callout,
  Card,
  ChangePill,
  Figure,
  IconButton,
  ListSkeleton,
  SectionHeader,
  Skeleton,
  StatStrip,
  Text,
} from '../../../components';
import { useFormat, useServices, useShowNotice } from '../../../hooks';
import { useIsLargeText } from '../../../theme';
import { getChangeRatio } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { PaymentSplit } from '../../shop/PaymentSplit';
import { RevenueChart } from '../RevenueChart';
import useStyles from './styles';

const SKELETON_BAR_HEIGHTS = [76, 68, 84, 80, 100, 120, 92];

function ShareButton({ createFile }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { shareFile } = useServices();
  const showNotice = useShowNotice();
  // Android rejects a second share request while the first is open.
  const [isSharing, setIsSharing] = useState(false);

  async function shareReport() {
    setIsSharing(true);
    await shareFile(createFile()).catch(() => showNotice(t('reports.shareFailed')));
    setIsSharing(false);
  }

  return (
    <IconButton
      icon="share-outline"
      color="primary"
      label={t('reports.share')}
      disabled={isSharing}
      onPress={shareReport}
      style={styles.share}
    />
  );
}

function RevenueCard({ report, today, createFile }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDayRange, formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  const { from, to, days, revenue, previousRevenue } = report;
  const rangeLabel = formatDayRange(from, to);
  const changeRatio = getChangeRatio(revenue, previousRevenue);
  const count = days.length;
  const comparison =
    changeRatio === null
      ? t('reports.noComparison', { count })
      : joinDetails(t('reports.comparison', { count }), to >= today && t('reports.todayIsOpen'));
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {joinDetails(t('shop.revenue'), rangeLabel)}
      </Text>
      <Figure
        testID="report-revenue"
        variant="headline"
        identity={rangeLabel}
        value={formatMoney(revenue)}
      />
      <View style={styles.comparison}>
        <ChangePill ratio={changeRatio} />
        <Text
          variant="caption"
          color="textSecondary"
          style={[styles.comparisonText, isLargeText && styles.fullWidth]}
        >
          {comparison}
        </Text>
      </View>
      <RevenueChart key={`${from}:${to}`} days={days} />
      <ShareButton createFile={createFile} />
    </Card>
  );
}

/** What shop and chain reports share. `children` go between the totals and the payment methods. */
export function ReportSummary({ report, today, createFile, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  return (
    <>
      <RevenueCard report={report} today={today} createFile={createFile} />
      <StatStrip
        key={`${report.from}:${report.to}`}
        stats={[
          { label: t('common.invoices'), value: formatNumber(report.invoiceCount) },
          { label: t('reports.average'), value: formatMoney(report.averageInvoiceAmount) },
          { label: t('reports.cancelled'), value: formatMoney(report.cancelledAmount) },
        ]}
      />
      {children}
      {report.invoiceCount > 0 && (
        <>
          <SectionHeader title={t('reports.paymentMethods')} />
          <Card style={styles.card}>
            <PaymentSplit revenue={report.revenue} byMethod={report.byMethod} />
          </Card>
        </>
      )}
      {report.hasPaymentMismatch && <Callout icon="warning" message={t('reports.mismatch')} />}
    </>
  );
}

export function ReportSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <Card style={styles.skeleton}>
        <Skeleton width="45%" />
        <Skeleton width="70%" height={28} radius={10} />
        <View style={styles.skeletonBars}>
          {SKELETON_BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width="11%" height={height} radius={8} />
          ))}
        </View>
        <Skeleton height={48} radius={14} />
      </Card>
      <ListSkeleton rowCount={3} />
    </View>
  );
}

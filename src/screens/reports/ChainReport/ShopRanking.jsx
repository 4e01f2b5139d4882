import { useTranslation } from 'react-i18next';
import { Card, ChangePill, IconTile, ListRow, SectionHeader } from '../../../components';
import { useFormat } from '../../../hooks';
import { getChangeRatio } from '../../../utils/numbers';
import { getRevenueShare } from '../reportCsv';

export function ShopRanking({ report, onOpenShop }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();

  function describeShare(shop) {
    const share = getRevenueShare(shop, report);
    return share !== null && t('reports.chain.share', { percent: formatPercent(share) });
  }

  return (
    <>
      <SectionHeader title={t('reports.chain.shops')} detail={t('reports.byRevenue')} />
      <Card isList>
        {report.shops.map((shop, index) => (
          <ListRow
            key={shop.id}
            leading={<IconTile text={String(index + 1)} />}
            title={shop.name}
            subtitle={describeShare(shop)}
            value={formatMoney(shop.revenue)}
            detail={<ChangePill ratio={getChangeRatio(shop.revenue, shop.previousRevenue)} />}
            hasDivider={index > 0}
            onPress={() => onOpenShop(shop.id)}
          />
        ))}
      </Card>
    </>
  );
}

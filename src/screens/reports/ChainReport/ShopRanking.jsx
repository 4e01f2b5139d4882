import { useTranslation } from 'react-i18next';
import { Card, ChangePill, IconTile, ListRow, SectionHeader } from '../../../components';
import { useFormat } from '../../../hooks';
import { getChangeRatio } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { getRevenueShare } from '../reportCsv';

export function ShopRanking({ report, onOpenShop }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();

  function describeShop(shop) {
    const share = getRevenueShare(shop, report);
    return joinDetails(
      share !== null && t('reports.chain.share', { percent: formatPercent(share) }),
      t('shop.invoiceCount', { count: shop.invoiceCount }),
    );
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
            subtitle={describeShop(shop)}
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

import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberTransactionsResource } from '../../../api/members';
import { Avatar, Screen } from '../../../components';
import { useFormat, usePagedResource } from '../../../hooks';
import { getDay } from '../../../utils/time';
import { Hero } from '../Hero';
import { ResourceList } from '../ResourceBody';
import { ShopHeader } from '../ShopHeader';
import { useTimezone } from '../useTimezone';
import { TransactionRow } from './TransactionRow';

function MemberFigures({ shopId, member }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatNumber } = useFormat();
  const timezone = useTimezone(shopId);
  const { name, photoUrl, lastVisitAt } = member;
  return (
    <Hero
      label={t('members.totalSpent')}
      value={formatMoney(member.spent)}
      trailing={<Avatar isOnHeader name={name} photoUrl={photoUrl} size={56} />}
      stats={[
        { label: t('members.visits'), value: formatNumber(member.visits) },
        { label: t('members.pointsBalance'), value: formatNumber(member.points) },
        {
          label: t('members.lastVisit'),
          value: lastVisitAt ? formatDay(getDay(lastVisitAt, timezone)) : t('members.neverVisited'),
        },
      ]}
    />
  );
}

/** Params: `shopId`, `memberId`, and `name`, the title while loading. */
export function MemberDetail({ route }) {
  const { shopId, memberId, name } = route.params;
  const { t } = useTranslation();
  const resource = usePagedResource(getMemberTransactionsResource(shopId, memberId));
  const member = resource.data?.member;
  const sections = useMemo(
    () => [
      { title: t('members.transactions'), detail: t('shop.newestFirst'), rows: resource.items },
    ],
    [resource.items, t],
  );
  const renderRow = useCallback(
    (transaction) => <TransactionRow shopId={shopId} transaction={transaction} />,
    [shopId],
  );
  return (
    <Screen>
      <ShopHeader isHorizontal shopId={shopId} title={member?.name ?? name} />
      <ResourceList
        isFeed
        resource={resource}
        sections={sections}
        renderRow={renderRow}
        hero={member && <MemberFigures shopId={shopId} member={member} />}
        empty={{
          icon: 'receipt-outline',
          title: t('members.noTransactions.title'),
          message: t('members.noTransactions.message'),
        }}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useTimezone } from '../useTimezone';

export const TransactionRow = memo(function TransactionRow({ shopId, transaction }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatSignedNumber } = useFormat();
  const navigation = useNavigation();
  const timezone = useTimezone(shopId);
  const { amount, pointsDelta, invoiceId, invoiceNumber: number } = transaction;
  const isPointsOnly = amount === 0 && !invoiceId;
  const fallbackTitle = t(isPointsOnly ? 'members.pointsChange' : 'members.purchase');
  return (
    <ListRow
      icon={isPointsOnly ? 'gift-outline' : 'receipt-outline'}
      tone={invoiceId ? 'primary' : 'neutral'}
      title={number ?? fallbackTitle}
      subtitle={formatDateTime(transaction.at, timezone)}
      value={!isPointsOnly && formatMoney(amount)}
      detail={
        <Text isTabular variant="label" color={pointsDelta > 0 ? 'success' : 'textSecondary'}>
          {t('members.points', {
            count: Math.abs(pointsDelta),
            points: formatSignedNumber(pointsDelta),
          })}
        </Text>
      }
      onPress={
        invoiceId
          ? () => navigation.push('InvoiceDetail', { shopId, invoiceId, number })
          : undefined
      }
    />
  );
});

import { useNavigation } from '@react-navigation/native';
import truncate from 'lodash/truncate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormat } from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { getDay } from '../../../utils/time';
import { ACTIVITY_APPEARANCES } from '../appearances';
import { useTimezone } from '../useTimezone';
import { getActivityRoute } from './getActivityRoute';

const NOTE_TRUNCATION = { length: 120, omission: '…' };

export const ActivityRow = memo(function ActivityRow({ shopId, activity }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatSignedMoney, formatTime } = useFormat();
  const navigation = useNavigation();
  const timezone = useTimezone(shopId);
  const { type, targetLabel, note, staffName, amount, occurredAt } = activity;
  const route = getActivityRoute(shopId, activity);
  const formatAmount = type === 'invoice_edit' ? formatSignedMoney : formatMoney;
  // The note of a cancellation names the item. Other notes are on the screen that the row opens.
  const itemName = type === 'item_cancel' && truncate(note, NOTE_TRUNCATION);
  // After midnight, the calendar date differs from the shift day in the section's title.
  const day = getDay(occurredAt, timezone);
  const time = formatTime(occurredAt, timezone);
  return (
    <ListRow
      {...ACTIVITY_APPEARANCES[type]}
      title={t(`activities.types.${type}`)}
      subtitle={joinDetails(targetLabel, itemName, staffName)}
      value={amount !== null && formatAmount(amount)}
      detail={day === activity.shiftDay ? time : `${time}, ${formatDay(day, 'short')}`}
      onPress={route ? () => navigation.push(...route) : undefined}
    />
  );
});

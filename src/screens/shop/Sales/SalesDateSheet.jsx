import { useTranslation } from 'react-i18next';
import { Card, ListRow, RadioRow, Sheet } from '../../../components';
import { useFormat, useShop } from '../../../hooks';

/** Offers the calendar dates that the shift day spans. `onChange(null)` is the whole shift day. */
export function SalesDateSheet({ shopId, sales, onChange, onOpenReports, onDismiss }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const time = useShop(shopId, (shop) => shop.shiftDayStartTime);
  const options = [
    {
      date: null,
      title: t('sales.dates.wholeDay'),
      subtitle: t('sales.dates.wholeDaySpan', { time, day: formatDay(sales.shiftDay) }),
    },
    ...sales.dates.map((date) => ({
      date,
      title: formatDay(date, 'long'),
      subtitle: t(`sales.dates.${date === sales.shiftDay ? 'untilMidnight' : 'afterMidnight'}`, {
        time,
      }),
    })),
  ];
  return (
    <Sheet isVisible title={t('sales.dates.title')} onDismiss={onDismiss}>
      <Card isList role="radiogroup" aria-label={t('sales.dates.title')}>
        {options.map(({ date, ...texts }, index) => (
          <RadioRow
            key={date}
            {...texts}
            isSelected={date === sales.date}
            hasDivider={index > 0}
            onPress={() => onChange(date)}
          />
        ))}
      </Card>
      <Card isList>
        <ListRow
          hasChevron
          icon="bar-chart-outline"
          title={t('sales.dates.earlierDays')}
          subtitle={t('sales.dates.earlierDaysHint')}
          onPress={onOpenReports}
        />
      </Card>
    </Sheet>
  );
}

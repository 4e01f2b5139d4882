import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup, Icon, Text, Touchable } from '../../../components';
import { useFormat, useServices, useShowNotice } from '../../../hooks';
import { countDays } from '../../../utils/time';
import { getRange, MAX_RANGE_DAYS, setRangeEnd } from './ranges';
import useStyles from './styles';

const REPORT_PRESETS = ['week', 'thirtyDays', 'month', 'custom'];

/** Holds the state of a `RangePicker`. `today` is the current shift day. */
export function useDayRange(today, initialSelection = { preset: 'week' }) {
  const [selection, setSelection] = useState(initialSelection);
  return { today, selection, setSelection, range: getRange(selection, today) };
}

function DayField({ label, day, onPress }) {
  const styles = useStyles();
  const { formatDay } = useFormat();
  return (
    <Touchable aria-label={`${label} ${formatDay(day)}`} onPress={onPress} style={styles.field}>
      <View style={styles.fieldTexts}>
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong">{formatDay(day)}</Text>
      </View>
      <Icon name="calendar-outline" size={18} color="primary" />
    </Touchable>
  );
}

function CustomRange({ range, today, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const showNotice = useShowNotice();
  const [openEnd, setOpenEnd] = useState(null);

  function confirmDay(day) {
    const { from, to } = { ...range, [openEnd]: day };
    if (countDays(from, to) > MAX_RANGE_DAYS) {
      showNotice(t('reports.range.shortened', { dayCount: MAX_RANGE_DAYS }));
    }
    onChange(setRangeEnd(range, openEnd, day));
    setOpenEnd(null);
  }

  return (
    <View style={styles.fields}>
      {['from', 'to'].map((end) => (
        <DayField
          key={end}
          label={t(`reports.range.${end}`)}
          day={range[end]}
          onPress={() => setOpenEnd(end)}
        />
      ))}
      {openEnd && (
        <DatePicker
          key={`picker:${openEnd}`}
          title={t(`reports.range.${openEnd}`)}
          day={range[openEnd]}
          maxDay={today}
          onConfirm={confirmDay}
          onDismiss={() => setOpenEnd(null)}
        />
      )}
    </View>
  );
}

/** Preset chips, and for "custom" two fields that open the phone's date picker. */
export function RangePicker({ dayRange, presets = REPORT_PRESETS }) {
  const { today, range, selection, setSelection } = dayRange;
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <ChipGroup
        label={t('reports.range.label')}
        options={presets.map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
        value={selection.preset}
        onChange={(preset) => setSelection({ preset, range })}
      />
      {selection.preset === 'custom' && (
        <CustomRange
          range={range}
          today={today}
          onChange={(nextRange) => setSelection({ preset: 'custom', range: nextRange })}
        />
      )}
    </View>
  );
}

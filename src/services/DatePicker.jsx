import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet } from '../components';
import { useTheme } from '../theme';
import { convertDayToLocalDate, convertLocalDateToDay } from '../utils/time';

const getLimits = ({ maxDay }) => ({
  maximumDate: maxDay && convertDayToLocalDate(maxDay),
});

/** Android shows its own dialog, and shows it again whenever a prop changes identity. */
function AndroidDatePicker(props) {
  const [pickerProps] = useState(() => ({
    ...getLimits(props),
    value: convertDayToLocalDate(props.day),
    onValueChange: (event, date) => props.onConfirm(convertLocalDateToDay(date)),
    onDismiss: props.onDismiss,
  }));
  return <DateTimePicker mode="date" firstDayOfWeek={1} {...pickerProps} />;
}

/** iOS has only an inline calendar, so it is placed in a sheet. */
function IosDatePicker({ title, day, onConfirm, onDismiss, ...limits }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [selectedDay, setSelectedDay] = useState(day);
  return (
    <Sheet isVisible title={title} onDismiss={onDismiss}>
      <DateTimePicker
        {...getLimits(limits)}
        mode="date"
        display="inline"
        locale={i18n.language === 'vi' ? 'vi-VN' : 'en-GB'}
        accentColor={colors.primary}
        value={convertDayToLocalDate(selectedDay)}
        onValueChange={(event, date) => setSelectedDay(convertLocalDateToDay(date))}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedDay)} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { press } from '../../dev/testing';
import { OverlayHost } from '../components';
import { createI18n } from '../locales';
import { themes } from '../theme/themes';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test("returns the calendar day that was picked in the phone's timezone", async () => {
  const onConfirm = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <PaperProvider theme={themes.light.live}>
        <OverlayHost>
          <DatePicker title="From" day="2027-01-10" onConfirm={onConfirm} onDismiss={jest.fn()} />
        </OverlayHost>
      </PaperProvider>
    </I18nextProvider>,
  );
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  act(() => picker.props.onValueChange({}, new Date(2027, 0, 4, 0, 30)));
  if (Platform.OS === 'ios') await press('Done');

  expect(onConfirm).toHaveBeenCalledWith('2027-01-04');
});

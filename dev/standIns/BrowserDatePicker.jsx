import { useState } from 'react';
import { Button, Sheet } from '../../src/components';
import { fontFamilies, useTheme } from '../../src/theme';

/** @param {import('../../src/services/types').DatePickerProps} props */
export function BrowserDatePicker({ title, day, maxDay, onConfirm, onDismiss }) {
  const { colors, dark, radius } = useTheme();
  const [input, setInput] = useState({ day, isValid: true });
  return (
    <Sheet isVisible title={title} onDismiss={onDismiss}>
      <input
        required
        type="date"
        aria-label="Date"
        value={input.day}
        max={maxDay}
        onChange={({ target }) => setInput({ day: target.value, isValid: target.validity.valid })}
        style={{
          padding: 14,
          border: `1px solid ${colors.outline}`,
          borderRadius: radius.control,
          background: colors.surface,
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
          font: `15px ${fontFamilies.regular}`,
        }}
      />
      <Button label="OK" isDisabled={!input.isValid} onPress={() => onConfirm(input.day)} />
    </Sheet>
  );
}

import { forwardRef } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Keeps the first results of a search field above the keyboard.
const KEYBOARD_OFFSET = 140;

/** The `renderScrollComponent` of a FlashList that has a search field. */
export const ListScrollView = forwardRef(function ListScrollView(props, ref) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} ref={ref} />;
});

import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../hooks';
import { Text } from '../../atoms/Text';

/** Shows a form field's `error`, whose message is a translation key. */
export function FieldError({ error }) {
  const message = useTranslation().t(error.message);
  useAnnouncement(message);
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </Text>
  );
}

import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/errors';
import { Dialog } from '../../../components';
import { useServices } from '../../../hooks';

/** Explains the failure of a `usePhotoChange` and offers the step that can fix it. */
export function PhotoErrorDialog({ change }) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { error, canRetry, clearError, choosePhoto, retryUpload } = change;
  if (!error) return null;

  function openPhotoSettings() {
    clearError();
    openSettings();
  }

  let action = { label: t('photo.chooseAnother'), onPress: choosePhoto };
  if (canRetry) action = { label: t('common.tryAgain'), onPress: retryUpload };
  if (error.code === 'photo_permission') {
    action = { label: t('common.openSettings'), onPress: openPhotoSettings };
  }

  return (
    <Dialog
      isVisible
      icon={canRetry ? 'cloud-upload-outline' : 'images-outline'}
      tone={error.code === 'photo_permission' ? 'primary' : 'warning'}
      {...describeError(t, error)}
      action={action}
      onDismiss={clearError}
    />
  );
}

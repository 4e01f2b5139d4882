import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadPhoto } from '../../../api/account';
import { ApiError } from '../../../api/errors';
import { useShowNotice } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const PHOTO_SIZE_PX = 512;

// Sending the same photo again cannot fix these.
const PHOTO_ERROR_CODES = ['photo_invalid', 'photo_too_large'];

function throwUnreadablePhoto(error) {
  throw new ApiError('photo_invalid', { message: error.message });
}

/** Resolves to the resized photo, or to null when the user cancels the picker. */
async function selectPhoto(photoLibrary) {
  const permission = await photoLibrary.requestPermission();
  if (permission === 'denied' || permission === 'blocked') throw new ApiError('photo_permission');

  const photo = await photoLibrary.pickPhoto().catch(throwUnreadablePhoto);
  if (!photo) return null;
  if (photo.byteCount > MAX_PHOTO_BYTES) throw new ApiError('photo_too_large');
  return photoLibrary.resizePhoto(photo, PHOTO_SIZE_PX).catch(throwUnreadablePhoto);
}

/** Takes a photo from the library to the server. The account's photo changes only on success. */
export function usePhotoChange() {
  const { t } = useTranslation();
  const { api, services, session } = useRuntime();
  const showNotice = useShowNotice();
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    mutationFn: async ({ formPart }) => {
      setProgress(0);
      await session.setAccount(await uploadPhoto(api, formPart, setProgress));
    },
    onSuccess: () => showNotice(t('photo.updated')),
    // The callback outlives the screen, where the dialog for a retry does not.
    onError: (error) => error.code !== 'cancelled' && showNotice(t('photo.notUpdated')),
  });
  const selection = useMutation({
    mutationFn: () => selectPhoto(services.photoLibrary),
    onSuccess: (photo) => photo && upload.mutate(photo),
  });

  const error = selection.error ?? upload.error;
  function clearError() {
    selection.reset();
    upload.reset();
  }

  return {
    isBusy: selection.isPending || upload.isPending,
    uploadingUri: upload.isPending ? upload.variables.uri : null,
    progress,
    error,
    canRetry: Boolean(upload.error) && !PHOTO_ERROR_CODES.includes(upload.error.code),
    clearError,
    choosePhoto() {
      clearError();
      selection.mutate();
    },
    retryUpload: () => upload.mutate(upload.variables),
  };
}

import { useMutation } from '@tanstack/react-query';
import { Dialog } from '../Dialog';

/** Asks before a destructive action, runs it and shows its failure. It is open while mounted. */
export function ConfirmDialog({ actionLabel, onConfirm, onDismiss, ...dialogProps }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: onDismiss });
  return (
    <Dialog
      isVisible
      tone="error"
      {...dialogProps}
      error={error}
      action={{ label: actionLabel, isBusy: isPending, onPress: () => mutate() }}
      onDismiss={onDismiss}
    />
  );
}

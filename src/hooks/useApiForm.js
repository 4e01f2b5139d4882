import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A validated form that submits once at a time. A failure whose code is in `fieldByErrorCode`, or
 * that names a field, is shown beside that field; any other is returned as `error`.
 */
export function useApiForm({ schema, defaultValues, onSubmit, fieldByErrorCode = {} }) {
  const form = useForm({ resolver: valibotResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const isInFlight = useRef(false);

  async function sendValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = fieldByErrorCode[error.code] ?? error.details?.field;
      if (field in defaultValues) {
        form.setError(field, { message: `errors.${error.code}.message` }, { shouldFocus: true });
      } else {
        form.setError('root.server', { type: 'server', cause: error });
      }
    }
  }

  async function submit() {
    if (isInFlight.current) return;
    isInFlight.current = true;
    await form.handleSubmit(sendValues)();
    isInFlight.current = false;
  }

  return {
    control: form.control,
    error: errors.root?.server?.cause ?? null,
    isDirty,
    isSubmitting,
    submit,
    clearErrors: form.clearErrors,
    getValues: form.getValues,
    setFocus: form.setFocus,
  };
}

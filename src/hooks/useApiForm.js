import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { validate } from 'superstruct';

// Metro resolves @hookform/resolvers as CommonJS, which bundles a second copy of React Hook Form.
function validateValues(values, schema) {
  const [error, validValues] = validate(values, schema, { coerce: true });
  if (!error) return { values: validValues, errors: {} };
  const entries = error.failures().map(({ key, type, message }) => [key, { type, message }]);
  return { values: {}, errors: Object.fromEntries(entries) };
}

/**
 * A validated form that submits once at a time. A failure whose code is in `fieldByErrorCode`, or
 * that names a field, is shown beside that field; any other is returned as `error`.
 */
export function useApiForm({ schema, defaultValues, onSubmit, fieldByErrorCode = {} }) {
  const form = useForm({ resolver: (values) => validateValues(values, schema), defaultValues });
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

import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../services/api/errorMessages';
import { INVALID_FIELD_MESSAGES } from '../utils/accountFields';

/** Returns `[fieldName, message]` for each field that the server's refusal is about. */
function findFieldErrors(error, fieldsByCode) {
  if (fieldsByCode[error.code]) return [[fieldsByCode[error.code], getErrorMessage(error)]];
  return Object.keys(error.details?.fields ?? {})
    .filter((fieldName) => fieldName in INVALID_FIELD_MESSAGES)
    .map((fieldName) => [fieldName, INVALID_FIELD_MESSAGES[fieldName]]);
}

/**
 * A react-hook-form form that sends its values through `mutation`. A refusal appears beside its
 * field, or in `errorMessage` when it is about no field.
 *
 * @param {object} options Other options go to `useForm`.
 * @param {import('@tanstack/react-query').UseMutationResult} options.mutation
 * @param {Record<string, string>} [options.fieldsByCode] The field that each error code is about.
 * @param {(response: any, values: object) => void} [options.onSuccess]
 */
export function useAccountForm({ mutation, fieldsByCode = {}, onSuccess, ...formOptions }) {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm(formOptions);

  function showRefusal(error) {
    const fieldErrors = findFieldErrors(error, fieldsByCode).filter(
      ([fieldName]) => fieldName in getValues(),
    );
    if (fieldErrors.length === 0) setError('root.server', { message: getErrorMessage(error) });
    fieldErrors.forEach(([fieldName, message], index) =>
      setError(fieldName, { message }, { shouldFocus: index === 0 }),
    );
  }

  function sendValues(values) {
    // The keyboard's return key submits even while the button is disabled.
    if (mutation.isPending) return;
    mutation.mutate(values, { onSuccess, onError: showRefusal });
  }

  return {
    control,
    getValues,
    setFocus,
    isDirty: formState.isDirty,
    isPending: mutation.isPending,
    errorMessage: formState.errors.root?.server?.message,
    submit: handleSubmit(sendValues),
  };
}

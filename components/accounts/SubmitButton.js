import { Button, Notice } from '../ui';

/** Submits a `useAccountForm` form, below its error when the error is about no field. */
export default function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      {Boolean(form.errorMessage) && <Notice tone="error" message={form.errorMessage} />}
      <Button busy={form.isPending} onPress={form.submit} {...buttonProps} />
    </>
  );
}

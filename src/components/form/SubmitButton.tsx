import type { FormControls } from '../../hooks/useForm';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  form: FormControls;
}

/** Submits `form`, under the message of a failed submission. Disabled offline by default. */
export function SubmitButton({ form, ...button }: SubmitButtonProps) {
  return (
    <>
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
      <Button write {...button} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

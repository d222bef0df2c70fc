import { prepareDataForValidation, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';

import { ApiError, getErrorMessage } from '../api/ApiError';
import { useDevice } from '../device/DeviceContext';
import { useFeedback } from './useFeedback';
import { useIdempotencyKey } from './useIdempotencyKey';

interface FormOptions<Values, Schema extends AnyObjectSchema, Result> {
  /** What the fields hold. A typed number is a string here, and `schema` converts it. */
  initialValues: Values;
  schema: Schema;
  onSubmit: (values: InferType<Schema>, submission: { idempotencyKey: string }) => Promise<Result>;
  successMessage?: string | ((result: Result, values: InferType<Schema>) => string);
  onSuccess?: (result: Result) => void;
  /** Maps a failure to field messages, for a refusal that has no `fieldErrors` of its own. */
  getFieldErrors?: (error: unknown) => Partial<Record<keyof Values, string>> | undefined;
}

/** The part of a form that its screen or sheet needs, whatever its values are. */
export interface FormControls {
  submit: () => Promise<void>;
  reset: () => void;
  hasUnsavedInput: () => boolean;
  dirty: boolean;
  isSubmitting: boolean;
  /** The message of a failed submission that belongs to no field. */
  submitError: string | undefined;
}

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & FormControls;

/** Formik with the app's submission rules: one request at a time, and input survives a failure. */
export function useForm<Values extends FormikValues, Schema extends AnyObjectSchema, Result>({
  initialValues,
  schema,
  onSubmit,
  successMessage,
  onSuccess,
  getFieldErrors,
}: FormOptions<Values, Schema, Result>): Form<Values> {
  const device = useDevice();
  const { showSuccess } = useFeedback();
  const { getKey, clearKey } = useIdempotencyKey();
  const [submitError, setSubmitError] = useState<string>();
  const isSubmittingRef = useRef(false);
  const savedValuesRef = useRef<Values>(undefined);

  function showFailure(error: unknown, setErrors: (errors: FormikErrors<Values>) => void) {
    const serverErrors = error instanceof ApiError ? error.fieldErrors : {};
    const entries = Object.entries({ ...serverErrors, ...getFieldErrors?.(error) });
    const fieldEntries = entries.filter(([name]) => name in initialValues);
    const otherEntry = entries.find(([name]) => !(name in initialValues));
    setErrors(Object.fromEntries(fieldEntries) as FormikErrors<Values>);
    setSubmitError(entries.length === 0 ? getErrorMessage(error) : otherEntry?.[1]);
    device.playHaptic('error');
  }

  const formik = useFormik<Values>({
    initialValues,
    validationSchema: schema,
    enableReinitialize: true,
    // Validating on blur would erase the server's field errors before the user changed anything.
    validateOnBlur: false,
    async onSubmit(values, { setErrors }) {
      const parsedValues: InferType<Schema> = schema.cast(prepareDataForValidation(values));
      let result: Result;
      try {
        result = await onSubmit(parsedValues, { idempotencyKey: getKey(parsedValues) });
      } catch (error) {
        return showFailure(error, setErrors);
      }
      clearKey();
      savedValuesRef.current = values;
      if (typeof successMessage === 'function') showSuccess(successMessage(result, parsedValues));
      else if (successMessage) showSuccess(successMessage);
      onSuccess?.(result);
    },
  });

  async function submit() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(undefined);
    try {
      await formik.submitForm();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  function reset() {
    setSubmitError(undefined);
    formik.resetForm();
  }

  const hasUnsavedInput = () => formik.dirty && formik.values !== savedValuesRef.current;

  return { ...formik, submit, reset, hasUnsavedInput, submitError };
}

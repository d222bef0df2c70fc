import type { FormikValues } from 'formik';

import type { Form } from '../../hooks/useForm';

/** The props that bind a field to one value of a form. */
export interface BindingProps<Values extends FormikValues, Name = keyof Values> {
  form: Form<Values>;
  name: Name & string;
}

/** The error of a field, once the user has left the field or submitted the form. */
export function getFieldError<Values extends FormikValues>({ form, name }: BindingProps<Values>) {
  const { error, touched } = form.getFieldMeta(name);
  return touched && typeof error === 'string' ? error : undefined;
}

export function bindText<Values extends FormikValues>({ form, name }: BindingProps<Values>) {
  return {
    value: String(form.values[name] ?? ''),
    onChangeText: (text: string) => void form.setFieldValue(name, text),
    onBlur: () => {
      if (form.values[name] !== form.initialValues[name]) void form.setFieldTouched(name);
    },
    error: getFieldError({ form, name }),
  };
}

import User from 'iconsax-react-nativejs/dist/esm/User';
import { useTranslation } from 'react-i18next';

import type { Form } from '../../hooks/useForm';
import { FormTextField } from './fields';

interface NameFieldProps {
  form: Form<{ displayName: string }>;
  hint?: string;
}

/** The user's own name, as the only field of `form`. */
export function NameField({ form, hint }: NameFieldProps) {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      form={form}
      name="displayName"
      label={t('name.label')}
      hint={hint}
      icon={User}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={form.submit}
    />
  );
}

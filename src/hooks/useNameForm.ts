import { object } from 'yup';

import { createOptionalTextRule } from '../domain/fieldRules';
import { useUpdateProfile } from '../services/account';
import { useForm } from './useForm';
import { useProfile } from './useProfile';

const schema = object({ displayName: createOptionalTextRule(60) });

/** Edits the signed-in user's display name, which may be empty. */
export function useNameForm(outcome: { successMessage?: string; onSuccess?: () => void } = {}) {
  const { displayName } = useProfile();
  const updateProfile = useUpdateProfile();
  return useForm({
    initialValues: { displayName },
    schema,
    onSubmit: (values) => updateProfile.mutateAsync({ displayName: values.displayName ?? '' }),
    ...outcome,
  });
}

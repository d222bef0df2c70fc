import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormTextField } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Surface } from '../../components/Surface';
import { emailRule } from '../../domain/fieldRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { requestEmailCode } from '../../services/auth';

const schema = object({ email: emailRule });

export function EmailForm() {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const form = useForm({
    initialValues: { email: '' },
    schema,
    async onSubmit({ email }) {
      await requestEmailCode(email);
      navigation.navigate('CodeEntry', { email });
    },
  });

  // The language can change on this screen, and a shown error has to follow it.
  const { validateForm } = form;
  useEffect(() => void validateForm(), [t, validateForm]);

  return (
    <Surface>
      <FormTextField
        form={form}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        icon={Sms}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signIn.submit')} arrow />
    </Surface>
  );
}

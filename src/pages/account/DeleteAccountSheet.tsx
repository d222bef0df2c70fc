import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormTextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { createSearchKey } from '../../domain/searchKey';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { deleteAccount } from '../../services/account';

export function DeleteAccountSheet(sheet: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const format = useFormat();
  const word = t('confirmationWord');
  const form = useForm({
    initialValues: { confirmation: '' },
    schema: object({
      confirmation: string().test(
        'word',
        t('confirmationError', { word }),
        (text = '') => createSearchKey(text) === createSearchKey(word),
      ),
    }),
    onSubmit: deleteAccount,
    successMessage: ({ cancellableUntil }) =>
      t('done', { date: format.shortDate(cancellableUntil) }),
  });

  return (
    <FormSheet
      {...sheet}
      title={t('confirmationTitle')}
      subtitle={t('confirmationMessage')}
      form={form}
      submitLabel={t('submit')}
      destructive
      confirmDiscard={false}
    >
      <FormTextField
        form={form}
        name="confirmation"
        label={t('confirmationLabel', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

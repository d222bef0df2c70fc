import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormNumberField, FormTextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useKegLevelText } from '../../components/keg/KegRow';
import { createLitresRule, reasonRule } from '../../domain/fieldRules';
import { useForm } from '../../hooks/useForm';
import { useCorrectKegLevel, type Keg } from '../../services/kegs';

interface CorrectionSheetProps {
  keg: Keg;
  visible: boolean;
  onClose: () => void;
}

export function CorrectionSheet({ keg, ...sheet }: CorrectionSheetProps) {
  const { t } = useTranslation(['kegs', 'common']);
  const getLevelText = useKegLevelText();
  const correctLevel = useCorrectKegLevel(keg.id);
  const form = useForm({
    initialValues: { remainingMl: '', reason: '' },
    schema: object({
      remainingMl: createLitresRule({ min: 0, max: keg.sizeMl }),
      reason: reasonRule,
    }),
    onSubmit: (values) => correctLevel.mutateAsync(values),
    successMessage: t('correction.done'),
    onSuccess: sheet.onClose,
  });

  return (
    <FormSheet
      {...sheet}
      title={t('correction.action')}
      subtitle={t('correction.current', { level: getLevelText(keg) })}
      form={form}
      submitLabel={t('correction.confirm')}
    >
      <FormNumberField
        form={form}
        name="remainingMl"
        kind="decimal"
        label={t('correction.remaining')}
        suffix="L"
      />
      <FormTextField
        form={form}
        name="reason"
        label={t('common:reason')}
        placeholder={t('correction.reasonPlaceholder')}
      />
    </FormSheet>
  );
}

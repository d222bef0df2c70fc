import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormNumberField } from '../../components/form/fields';
import { Notice } from '../../components/Notice';
import { createNumberRule } from '../../domain/fieldRules';
import type { Form } from '../../hooks/useForm';

type NewTapsValues = { tapCount: string; firstTapNumber: string };

export const newTapsSchema = object({
  tapCount: createNumberRule({ min: 1, max: 100 }),
  firstTapNumber: createNumberRule({ min: 1, max: 999 }),
});

export function NewTapsFields<Values extends NewTapsValues>({ form }: { form: Form<Values> }) {
  const { t } = useTranslation(['stations', 'kegs']);

  function describeNumbering() {
    const { tapCount, firstTapNumber: first } = newTapsSchema.cast(form.values);
    if (tapCount === 1) return t('kegs:tapNumber', { number: first });
    return t('form.numberRange', { first, last: first + tapCount - 1 });
  }

  return (
    <>
      <FormNumberField form={form} name="tapCount" label={t('form.tapCount')} />
      <FormNumberField
        form={form}
        name="firstTapNumber"
        label={t('form.firstTapNumber')}
        hint={t('form.numberingHint')}
      />
      {newTapsSchema.isValidSync(form.values) ? (
        <Notice tone="accent" icon={Drop} message={describeNumbering()} />
      ) : null}
    </>
  );
}

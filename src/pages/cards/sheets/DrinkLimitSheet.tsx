import { useTranslation } from 'react-i18next';
import { number, object } from 'yup';

import { FormChoiceField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../hooks/useForm';
import { useExtendDrinkLimit } from '../../../services/cards';
import type { CardSheetProps } from './cardSheet';

const DRINK_COUNTS = [1, 2, 3, 4];
const schema = object({ drinkCount: number().required() });

export function DrinkLimitSheet({ card, ...sheet }: CardSheetProps) {
  const { t } = useTranslation('cards');
  const extend = useExtendDrinkLimit(card.id);
  const form = useForm({
    initialValues: { drinkCount: 1 },
    schema,
    onSubmit: (values, { idempotencyKey }) => extend.mutateAsync({ ...values, idempotencyKey }),
    successMessage: t('drinks.success'),
    onSuccess: sheet.onClose,
  });

  return (
    <FormSheet
      {...sheet}
      form={form}
      confirmDiscard={false}
      title={t('drinks.title')}
      subtitle={t('drinks.message')}
      submitLabel={t('drinks.submit', {
        drinks: t('drinkCount', { count: form.values.drinkCount }),
      })}
    >
      <FormChoiceField
        form={form}
        name="drinkCount"
        variant="buttons"
        label={t('drinks.extra')}
        options={DRINK_COUNTS.map((value) => ({ value, label: `+${value}` }))}
      />
    </FormSheet>
  );
}

import Card from 'iconsax-react-nativejs/dist/esm/Card';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { formatCardNumber, normalizeCardNumber, validateCardNumber } from '../../domain/cardNumber';
import { useForm } from '../../hooks/useForm';
import { FormNumberField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

/** Leaves room for a pasted number with extra separators, which truncation would corrupt. */
const MAX_INPUT_LENGTH = 40;

interface CardNumberSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Receives 16 digits with a valid check digit. */
  onSubmit: (cardNumber: string) => void;
}

export function CardNumberSheet({ visible, onClose, onSubmit }: CardNumberSheetProps) {
  const { t } = useTranslation(['device', 'common']);
  const form = useForm({
    initialValues: { cardNumber: '' },
    schema: object({
      cardNumber: string()
        .ensure()
        .test((value, { createError }) => {
          const error = validateCardNumber(value);
          return !error || createError({ message: t(`cardNumber.errors.${error}`) });
        }),
    }),
    onSubmit: async ({ cardNumber }) => onSubmit(normalizeCardNumber(cardNumber)),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      visible={visible}
      onClose={onClose}
      title={t('cardNumber.title')}
      form={form}
      submitLabel={t('common:actions.continue')}
    >
      <FormNumberField
        form={form}
        name="cardNumber"
        label={t('cardNumber.label')}
        hint={t('cardNumber.hint')}
        icon={Card}
        placeholder="0000 0000 0000 0000"
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        autoComplete="off"
        onChangeText={(text) => void form.setFieldValue('cardNumber', formatCardNumber(text))}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

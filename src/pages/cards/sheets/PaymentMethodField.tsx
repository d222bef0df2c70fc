import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import type { BindingProps } from '../../../components/form/binding';
import { Field } from '../../../components/form/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';

type PaymentMethod = Schemas['PaymentMethod'];

interface PaymentMethodFieldProps<Values extends { paymentMethod: PaymentMethod }> extends Pick<
  BindingProps<Values>,
  'form'
> {
  label: string;
  methods: readonly PaymentMethod[];
}

export function PaymentMethodField<Values extends { paymentMethod: PaymentMethod }>({
  form,
  label,
  methods,
}: PaymentMethodFieldProps<Values>) {
  const { t } = useTranslation('cards');
  return (
    <Field label={label}>
      <SegmentedControl<PaymentMethod>
        role="radio"
        accessibilityLabel={label}
        options={methods.map((value) => ({ value, label: t(`paymentMethods.${value}`) }))}
        value={form.values.paymentMethod}
        onChange={(method) => void form.setFieldValue('paymentMethod', method)}
      />
    </Field>
  );
}

import { useTranslation } from 'react-i18next';
import { array, boolean, number, object, string } from 'yup';

import { createNumberRule, createTextRule } from '../../domain/fieldRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n/i18n';
import { useSaveHappyHour, type HappyHour } from '../../services/happyHours';

export type HappyHourFormState = ReturnType<typeof useHappyHourForm>;

const schema = object({
  name: createTextRule(60),
  discountPercent: createNumberRule({ min: 1, max: 99 }),
  weekdays: array(number().required())
    .required()
    .min(1, () => i18n.t('happyHours:form.weekdaysRequired')),
  startTime: string().required(),
  endTime: string().required(),
  hasAllProducts: boolean().required(),
  productIds: array(string().required())
    .required()
    .when('hasAllProducts', {
      is: false,
      then: (rule) => rule.min(1, () => i18n.t('happyHours:form.productsRequired')),
    }),
});

export function useHappyHourForm(happyHour?: HappyHour) {
  const { t } = useTranslation(['happyHours', 'common']);
  const navigation = useAppNavigation();
  const saveHappyHour = useSaveHappyHour(useMembership().venue.id, happyHour?.id);

  return useForm({
    initialValues: {
      name: happyHour?.name ?? '',
      discountPercent: String(happyHour?.discountPercent ?? ''),
      weekdays: happyHour?.weekdays ?? [],
      startTime: happyHour?.startTime ?? '17:00',
      endTime: happyHour?.endTime ?? '19:00',
      hasAllProducts: !happyHour?.productIds,
      productIds: happyHour?.productIds ?? [],
    },
    schema,
    onSubmit: ({ hasAllProducts, productIds, ...values }) =>
      saveHappyHour.mutateAsync({ ...values, productIds: hasAllProducts ? null : productIds }),
    successMessage: happyHour ? t('common:saved') : t('form.created'),
    onSuccess: () => navigation.goBack(),
  });
}

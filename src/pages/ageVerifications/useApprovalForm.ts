import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';

import { ApiError } from '../../api/ApiError';
import { createChoiceRule, createTextRule } from '../../domain/fieldRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { i18n } from '../../i18n/i18n';
import type { AgeApproval } from '../../services/ageVerifications';

export const DOC_TYPES: AgeApproval['docType'][] = [
  'national_id',
  'passport',
  'driving_licence',
  'residence_permit',
];

const initialValues = { docType: 'national_id', birthYear: '', birthdayConfirmed: false };

const schema = object({
  docType: createChoiceRule(DOC_TYPES),
  birthYear: createTextRule(20).matches(/^(19|20)\d\d$/, {
    message: () => i18n.t('ageVerifications:approve.birthYearFormat'),
    excludeEmptyString: true,
  }),
  birthdayConfirmed: boolean().required(),
});

/** The birthday is confirmed only for the year that the server asked about. */
export function useApprovalForm(approve: (approval: AgeApproval) => Promise<unknown>) {
  const { t } = useTranslation('ageVerifications');
  const navigation = useAppNavigation();
  const [borderlineYear, setBorderlineYear] = useState<string>();

  const form = useForm({
    initialValues,
    schema,
    async onSubmit({ docType, birthYear, birthdayConfirmed }) {
      try {
        await approve({
          docType,
          birthYear: Number(birthYear),
          birthdayConfirmed: birthdayConfirmed && birthYear === borderlineYear,
        });
      } catch (error) {
        if (error instanceof ApiError && error.fieldErrors.birthdayConfirmed) {
          setBorderlineYear(birthYear);
        }
        throw error;
      }
    },
    successMessage: t('approve.success'),
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });

  return { form, needsBirthdayConfirmation: form.values.birthYear.trim() === borderlineYear };
}

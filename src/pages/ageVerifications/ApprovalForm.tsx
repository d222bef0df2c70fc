import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { FormChoiceField, FormNumberField, FormSwitchField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/FormScreen';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import type { AgeApproval } from '../../services/ageVerifications';
import { DocumentPhoto } from './DocumentPhoto';
import { HolderCard } from './HolderCard';
import { StatusNotice } from './StatusNotice';
import { DOC_TYPES, useApprovalForm } from './useApprovalForm';
import type { Holder } from './useHolderLabels';

interface ApprovalFormProps extends PropsWithChildren {
  holder: Holder;
  /** The holder's pending request or last verification, if there is one. */
  verification: Schemas['AgeVerificationResponse'] | null;
  onApprove: (approval: AgeApproval) => Promise<unknown>;
}

/** A whole screen, which closes after the approval. `children` appear below the fields. */
export function ApprovalForm({ holder, verification, onApprove, children }: ApprovalFormProps) {
  const { t } = useTranslation('ageVerifications');
  const { form, needsBirthdayConfirmation } = useApprovalForm(onApprove);

  return (
    <FormScreen title={t('detailTitle')} form={form} submitLabel={t('approve.submit')}>
      <OfflineBanner />
      <HolderCard holder={holder}>
        {verification && <StatusNotice verification={verification} />}
        {verification?.hasDocument ? (
          <DocumentPhoto verificationId={verification.id} />
        ) : (
          <Text color="textSecondary">{t('checkInPerson')}</Text>
        )}
      </HolderCard>
      <Surface>
        <FormNumberField
          form={form}
          name="birthYear"
          label={t('fields.birthYear')}
          placeholder={t('approve.birthYearPlaceholder')}
          hint={t(holder.userEmail ? 'approve.userValidity' : 'approve.guestValidity')}
        />
        {needsBirthdayConfirmation && (
          <FormSwitchField
            form={form}
            name="birthdayConfirmed"
            label={t('approve.birthdayPassed')}
          />
        )}
        <FormChoiceField
          form={form}
          name="docType"
          variant="buttons"
          label={t('fields.docType')}
          options={DOC_TYPES.map((value) => ({ value, label: t(`docTypes.${value}`) }))}
        />
      </Surface>
      {children}
    </FormScreen>
  );
}

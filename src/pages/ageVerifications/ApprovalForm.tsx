import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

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

/** A whole screen, which closes after the approval. `children` end the holder's card. */
export function ApprovalForm({ holder, verification, onApprove, children }: ApprovalFormProps) {
  const { t } = useTranslation('ageVerifications');
  const { form, needsBirthdayConfirmation } = useApprovalForm(onApprove);
  const birthYearInput = useRef<TextInput>(null);

  function submit() {
    // Below a photo the field can be out of view, and focusing it scrolls to its error.
    if (form.values.birthYear === '') birthYearInput.current?.focus();
    return form.submit();
  }

  return (
    <FormScreen
      title={t('detailTitle')}
      form={{ ...form, submit }}
      submitLabel={t('approve.submit')}
    >
      <OfflineBanner />
      <HolderCard holder={holder}>
        {verification && <StatusNotice verification={verification} />}
        {verification?.hasDocument ? (
          <DocumentPhoto verificationId={verification.id} />
        ) : (
          <Text color="textSecondary">{t('checkInPerson')}</Text>
        )}
        {children}
      </HolderCard>
      <Surface>
        <FormNumberField
          form={form}
          name="birthYear"
          ref={birthYearInput}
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
    </FormScreen>
  );
}

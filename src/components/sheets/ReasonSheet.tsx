import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { reasonRule } from '../../domain/fieldRules';
import { useForm } from '../../hooks/useForm';
import { FormTextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface ReasonSheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  placeholder?: string;
  onConfirm: (reason: string, submission: { idempotencyKey: string }) => Promise<unknown>;
  successMessage?: string;
  destructive?: boolean;
}

const schema = object({ reason: reasonRule });

/** Confirms an action that needs a reason of 3 to 200 characters. */
export function ReasonSheet({
  message,
  confirmLabel,
  placeholder,
  onConfirm,
  successMessage,
  children,
  ...sheet
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '' },
    schema,
    onSubmit: ({ reason }, submission) => onConfirm(reason, submission),
    successMessage,
    onSuccess: () => sheet.onClose(),
  });

  return (
    <FormSheet {...sheet} subtitle={message} form={form} submitLabel={confirmLabel}>
      {children}
      <FormTextField
        form={form}
        name="reason"
        label={t('reason')}
        placeholder={placeholder}
        multiline
      />
    </FormSheet>
  );
}

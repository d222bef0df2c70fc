import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import { useRevokeAgeVerification } from '../../services/ageVerifications';

interface RevokeSheetProps {
  verificationId: string;
  /** `reject` is the wording for a pending request. */
  action: 'reject' | 'revoke';
  visible: boolean;
  onClose: () => void;
}

export function RevokeSheet({ verificationId, action, ...sheet }: RevokeSheetProps) {
  const { t } = useTranslation('ageVerifications');
  const revocation = useRevokeAgeVerification(verificationId);
  return (
    <ReasonSheet
      {...sheet}
      destructive
      title={t(`${action}.title`)}
      message={t(`${action}.message`)}
      confirmLabel={t(`${action}.confirm`)}
      successMessage={t(`${action}.success`)}
      placeholder={t('reasonPlaceholder')}
      onConfirm={(reason) => revocation.mutateAsync(reason)}
    />
  );
}

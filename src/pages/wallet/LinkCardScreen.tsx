import { useTranslation } from 'react-i18next';

import { CredentialLookup } from '../../components/CredentialLookup';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLinkMyCard, usePreviewCardLink } from '../../services/wallet';
import { CardTile } from './CardTile';

export function LinkCardScreen() {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const preview = usePreviewCardLink();
  const link = useLinkMyCard();

  return (
    <Screen title={t('link.action')} subtitle={t('link.subtitle')}>
      <CredentialLookup
        hint={t('link.hint')}
        paused={preview.isSuccess || link.isSuccess}
        onCredential={preview.mutateAsync}
      />
      <ConfirmSheet
        visible={preview.isSuccess}
        onClose={preview.reset}
        title={t('link.confirmTitle')}
        message={t('link.confirmMessage')}
        confirmLabel={t('link.confirm')}
        successMessage={t('link.success')}
        onConfirm={() => preview.isSuccess && link.mutateAsync(preview.variables)}
        onHidden={() => link.isSuccess && navigation.popTo('MyCards')}
      >
        {preview.data && (
          <CardTile card={{ ...preview.data, kind: 'physical', status: 'active' }} />
        )}
      </ConfirmSheet>
    </Screen>
  );
}

import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfile } from '../../hooks/useProfile';
import { signOut } from '../../services/authSession';
import { AppearanceSection } from './AppearanceSection';
import { ExportRow } from './ExportRow';
import { LanguageSection } from './LanguageSection';

export function SettingsScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const { email } = useProfile();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <LanguageSection />
      <AppearanceSection />
      <SectionHeader title={t('settings.yourData')} />
      <RowGroup>
        <ListRow
          icon={Lock1}
          title={t('privacy.title')}
          subtitle={t('privacy.description')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ExportRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={LogoutCurve}
          tone="neutral"
          title={t('common:actions.signOut')}
          subtitle={email}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          titleColor="danger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ConfirmSheet
        visible={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('common:actions.signOut')}
        onConfirm={signOut}
        write={false}
      />
    </Screen>
  );
}

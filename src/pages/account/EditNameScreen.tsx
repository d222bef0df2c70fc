import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { FormScreen } from '../../components/form/FormScreen';
import { NameField } from '../../components/form/NameField';
import { Surface } from '../../components/Surface';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNameForm } from '../../hooks/useNameForm';

export function EditNameScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const form = useNameForm({
    successMessage: t('common:saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title={t('name.title')} form={form} submitLabel={t('common:actions.save')}>
      <Surface>
        <View className="items-center pt-1">
          <Avatar name={form.values.displayName} size={76} />
        </View>
        <NameField form={form} hint={t('name.hint')} />
      </Surface>
    </FormScreen>
  );
}

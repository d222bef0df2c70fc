import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { NameField } from '../../components/form/NameField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useNameForm } from '../../hooks/useNameForm';
import { useUpdateProfile } from '../../services/account';

export function NamePromptScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { showError } = useFeedback();
  const form = useNameForm();
  const updateProfile = useUpdateProfile();

  return (
    <Screen
      footer={
        <>
          <SubmitButton form={form} label={t('common:actions.continue')} />
          <Button
            write
            variant="text"
            label={t('name.skip')}
            disabled={form.isSubmitting}
            onPress={() => updateProfile.mutateAsync({ displayName: '' }).catch(showError)}
          />
        </>
      }
    >
      <View className="max-h-16 min-h-3 grow" />
      <Avatar name={form.values.displayName} size={72} />
      <View className="gap-1 py-2">
        <Text variant="title" role="heading">
          {t('name.title')}
        </Text>
        <Text color="textSecondary">{t('name.message')}</Text>
      </View>
      <Surface>
        <NameField form={form} />
      </Surface>
    </Screen>
  );
}

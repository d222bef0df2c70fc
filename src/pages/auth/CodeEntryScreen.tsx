import SmsNotification from 'iconsax-react-nativejs/dist/esm/SmsNotification';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { IconSquare } from '../../components/IconSquare';
import { Screen } from '../../components/Screen';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useCodeEntry } from './useCodeEntry';

export function CodeEntryScreen() {
  const { t } = useTranslation('auth');
  const { email } = useRouteParams('CodeEntry');
  const isNarrow = useIsNarrowWindow();
  const { code, changeCode, submit, isComplete, isSubmitting, errorMessage } = useCodeEntry(email);

  return (
    <Screen
      title={t('code.title')}
      footer={
        <Button
          write
          label={t('code.submit')}
          disabled={!isComplete}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Surface>
        <View accessible className="flex-row items-center gap-3 pb-1">
          {!isNarrow && <IconSquare icon={SmsNotification} size={48} />}
          <View className="flex-1">
            <Text variant="secondary">{t('code.sentTo')}</Text>
            <Text variant="rowTitle">{email}</Text>
          </View>
        </View>
        <Field label={t('code.label')} hint={t('code.hint')} error={errorMessage}>
          <CodeInput
            label={t('code.label')}
            value={code}
            hasError={errorMessage !== undefined}
            onChange={changeCode}
          />
        </Field>
      </Surface>
      <ResendButton email={email} onSent={() => changeCode('')} />
    </Screen>
  );
}

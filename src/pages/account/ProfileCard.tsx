import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';

export function ProfileCard() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { displayName, email, createdAt } = useProfile();

  return (
    <Surface>
      <View accessible className="items-center gap-0.5 py-1">
        <Avatar name={displayName} size={76} />
        <Text variant="heading" className="pt-2 text-center">
          {displayName || t('name.missing')}
        </Text>
        <Text color="textSecondary" className="max-w-full text-center">
          {email}
        </Text>
        <Text variant="label" color="accentText" className="pt-1.5 text-center">
          {format.datePattern(createdAt, t('memberSincePattern'))}
        </Text>
      </View>
      <View className="absolute right-3 top-3">
        <IconButton
          icon={Edit2}
          variant="secondary"
          label={t('name.edit')}
          onPress={() => navigation.navigate('EditName')}
        />
      </View>
    </Surface>
  );
}

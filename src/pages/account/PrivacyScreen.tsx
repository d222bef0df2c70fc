import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconSquare } from '../../components/IconSquare';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';

const TOPICS = [
  { name: 'account', icon: User, retention: 'untilDeletion' },
  { name: 'pours', icon: Cards, retention: 'untilDeletion' },
  { name: 'ageChecks', icon: ShieldTick, retention: 'untilDeletion' },
  { name: 'photo', icon: Camera, retention: 'topics.photo.retention' },
  { name: 'location', icon: Location, retention: 'topics.location.retention' },
  { name: 'signIn', icon: Key, retention: 'topics.signIn.retention' },
  { name: 'phone', icon: Mobile, retention: 'topics.phone.retention' },
  { name: 'deletion', icon: Trash, retention: 'topics.deletion.retention' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'privacy' });
  return (
    <Screen title={t('title')} subtitle={t('description')}>
      <Notice tone="success" icon={Lock1} message={t('promise')} />
      {TOPICS.map(({ name, icon, retention }) => (
        <Surface key={name}>
          <View className="flex-row items-center gap-3">
            <IconSquare icon={icon} />
            <Text variant="section" role="heading" className="flex-1">
              {t(`topics.${name}.title`)}
            </Text>
          </View>
          <Text color="textSecondary">{t(`topics.${name}.text`)}</Text>
          <View className="flex-row">
            <Badge icon={Clock} label={t(retention)} />
          </View>
        </Surface>
      ))}
    </Screen>
  );
}

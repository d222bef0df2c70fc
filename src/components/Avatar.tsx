import User from 'iconsax-react-nativejs/dist/esm/User';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstLetter = '']) => firstLetter.toUpperCase()).join('');
}

export function Avatar({ name, size = 48 }: { name?: string | null; size?: number }) {
  const initials = getInitials(name ?? '');
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent-soft"
      style={{ width: size, height: size }}
    >
      {initials ? (
        <Text
          variant="section"
          color="accentText"
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={User} size={size * 0.45} color="accentText" />
      )}
    </View>
  );
}

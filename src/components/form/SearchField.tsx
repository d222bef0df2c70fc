import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-field border-2 bg-surface pl-3 ${isFocused ? 'border-accent' : 'border-surface'}`}
    >
      <Icon icon={SearchNormal1} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={80}
        style={{ flex: 1, minHeight: 50 }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={CloseCircle}
          variant="plain"
          label={t('actions.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

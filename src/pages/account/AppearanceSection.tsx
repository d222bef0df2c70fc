import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '../../components/PressableScale';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { appearanceSelected, type Preferences } from '../../redux/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../redux/store';
import { palettes, type ColorScheme } from '../../theme/colors';

/** Three labels share the width of the screen. */
const MAX_LABEL_FONT_SCALE = 1.3;

const PREVIEWS: { appearance: Preferences['appearance']; schemes: ColorScheme[] }[] = [
  { appearance: 'system', schemes: ['light', 'dark'] },
  { appearance: 'light', schemes: ['light'] },
  { appearance: 'dark', schemes: ['dark'] },
];

/** A miniature of Home in `scheme`, whichever scheme is active. */
function SchemePreview({ scheme }: { scheme: ColorScheme }) {
  const { background, accent, border } = palettes[scheme];
  return (
    <View className="flex-1 gap-1 p-2" style={{ backgroundColor: background }}>
      <View className="h-6 rounded-md" style={{ backgroundColor: accent }} />
      <View className="h-2 rounded-full" style={{ backgroundColor: border }} />
      <View className="h-2 w-2/3 rounded-full" style={{ backgroundColor: border }} />
    </View>
  );
}

export function AppearanceSection() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.preferences.appearance);

  return (
    <>
      <SectionHeader title={t('settings.appearance')} />
      <View role="radiogroup" aria-label={t('settings.appearance')} className="flex-row gap-2.5">
        {PREVIEWS.map(({ appearance, schemes }) => (
          <PressableScale
            key={appearance}
            role="radio"
            aria-checked={appearance === preference}
            onPress={() => dispatch(appearanceSelected(appearance))}
            className={`flex-1 gap-2 rounded-[18px] border-2 bg-surface p-1.5 ${appearance === preference ? 'border-accent' : 'border-surface'}`}
          >
            <View className="flex-row overflow-hidden rounded-icon">
              {schemes.map((scheme) => (
                <SchemePreview key={scheme} scheme={scheme} />
              ))}
            </View>
            <Text
              variant="label"
              color={appearance === preference ? 'accentText' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              className="pb-1 text-center"
            >
              {t(`settings.appearances.${appearance}`)}
            </Text>
          </PressableScale>
        ))}
      </View>
    </>
  );
}

import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '../../components/IconSquare';
import { RowGroup } from '../../components/list/RowGroup';
import type { Option } from '../../components/option';
import { SectionHeader } from '../../components/SectionHeader';
import { OptionRows } from '../../components/sheets/OptionSheet';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { resolveLanguage, type Language } from '../../i18n/i18n';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { languageSelected, type Preferences } from '../../redux/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../redux/store';

function createLanguageOption(language: Language): Option<Language> {
  return {
    value: language,
    label: LANGUAGE_NAMES[language],
    leading: (
      <IconSquare>
        <Text variant="label" color="accentText" allowFontScaling={false} aria-hidden>
          {language.toUpperCase()}
        </Text>
      </IconSquare>
    ),
  };
}

export function LanguageSection() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.preferences.language);
  const deviceLanguageCodes = useDevice().localization.getLanguageCodes();

  const options: Option<Preferences['language']>[] = [
    {
      value: 'system',
      icon: Mobile,
      label: t('settings.deviceLanguage'),
      description: LANGUAGE_NAMES[resolveLanguage('system', deviceLanguageCodes)],
    },
    createLanguageOption('en'),
    createLanguageOption('ro'),
  ];
  return (
    <>
      <SectionHeader title={t('settings.language')} />
      <RowGroup>
        <OptionRows
          options={options}
          value={preference}
          onSelect={(language) => dispatch(languageSelected(language))}
        />
      </RowGroup>
    </>
  );
}

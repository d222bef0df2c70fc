import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useKegLevelText } from '../../components/keg/KegRow';
import { TapNumber } from '../../components/keg/TapNumber';
import { SectionHeader } from '../../components/SectionHeader';
import { createOptionRows } from '../../components/sheets/OptionSheet';
import type { Station, Tap } from '../../services/stations';

interface TapChoice {
  stations: Station[];
  excludedTapId: string | null;
  onSelect: (tapId: string) => void;
  value: string;
}

const isFree = (tap: Tap) => !tap.keg || tap.keg.status === 'empty';

/** A sheet's rows for choosing one of the venue's taps, the free ones first. */
export function useTapRows({ stations, excludedTapId, ...choice }: TapChoice) {
  const { t } = useTranslation('kegs');
  const getLevelText = useKegLevelText();
  const options = stations.flatMap((station) =>
    station.taps
      .filter((tap) => tap.id !== excludedTapId)
      .map((tap) => ({
        value: tap.id,
        label: tap.keg?.product.name ?? t('assign.noKeg'),
        description: [station.name, tap.keg && getLevelText(tap.keg)].filter(Boolean).join(' · '),
        leading: <TapNumber number={tap.number} tone={isFree(tap) ? 'accent' : 'neutral'} />,
        isFree: isFree(tap),
      })),
  );
  const sections = [
    { title: t('assign.free'), options: options.filter((option) => option.isFree) },
    {
      title: t('assign.occupied'),
      detail: t('assign.occupiedHint'),
      options: options.filter((option) => !option.isFree),
    },
  ];

  return sections
    .filter((section) => section.options.length > 0)
    .flatMap(({ title, detail, options: sectionOptions }) => [
      <View key={title} className="px-3.5">
        <SectionHeader title={title} detail={detail} />
      </View>,
      ...createOptionRows({ options: sectionOptions, ...choice }),
    ]);
}

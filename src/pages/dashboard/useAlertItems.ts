import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import Cpu from 'iconsax-react-nativejs/dist/esm/Cpu';
import MoneyRemove from 'iconsax-react-nativejs/dist/esm/MoneyRemove';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../../components/Icon';
import { KegGlyph } from '../../components/keg/KegGlyph';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import type { Dashboard } from '../../services/dashboard';
import type { Tone } from '../../theme/colors';
import { useStatusText } from './useStatusText';

interface AlertItem {
  key: string;
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  isManagerOnly: boolean;
  /** Opens the screen that resolves the alert. */
  openScreen: () => void;
}

/** More kegs or stations than this share one alert. */
const MAX_SEPARATE_COUNT = 3;

export function useAlertItems(alerts: Dashboard['alerts']): AlertItem[] {
  const { t } = useTranslation(['dashboard', 'kegs']);
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { describeKegLevel, describeLastSeen } = useStatusText();
  const { offlineStations, lowKegs, pendingAgeCheckCount, unbilledMl, tapsDueForCleaning } = alerts;

  function listStationItems(): AlertItem[] {
    const style = { icon: Cpu, tone: 'danger', isManagerOnly: true } as const;
    if (offlineStations.length > MAX_SEPARATE_COUNT) {
      const title = t('alerts.stationsOffline', { count: offlineStations.length });
      const subtitle = offlineStations.map(({ name }) => name).join(', ');
      return [
        { ...style, key: 'stations', title, subtitle, openScreen: () => navigate('Stations') },
      ];
    }
    return offlineStations.map((station) => ({
      ...style,
      key: station.id,
      title: t('alerts.stationOffline', { name: station.name }),
      subtitle: describeLastSeen(station),
      openScreen: () => navigate('StationDetail', { stationId: station.id }),
    }));
  }

  function listKegItems(): AlertItem[] {
    const style = { icon: KegGlyph, tone: 'danger', isManagerOnly: true } as const;
    if (lowKegs.length > MAX_SEPARATE_COUNT) {
      const title = t('alerts.kegsLow', { count: lowKegs.length });
      const subtitle = lowKegs.map(({ product }) => product.name).join(', ');
      return [{ ...style, key: 'kegs', title, subtitle, openScreen: () => navigate('Kegs') }];
    }
    return lowKegs.map((keg) => ({
      ...style,
      key: keg.id,
      title: t(keg.remainingMl > 0 ? 'alerts.kegLow' : 'alerts.kegEmpty', {
        name: keg.product.name,
      }),
      subtitle: `${t('kegs:tapNumber', { number: keg.tapNumber })} · ${describeKegLevel(keg)}`,
      openScreen: () => navigate('StationDetail', { stationId: keg.stationId, tapId: keg.tapId }),
    }));
  }

  function openCleaningScreen() {
    const [tap, ...otherTaps] = tapsDueForCleaning;
    if (!tap || otherTaps.some(({ stationId }) => stationId !== tap.stationId)) {
      return navigate('Stations');
    }
    const tapId = otherTaps.length === 0 ? tap.id : undefined;
    navigate('StationDetail', { stationId: tap.stationId, tapId });
  }

  const items = [...listStationItems(), ...listKegItems()];
  if (pendingAgeCheckCount > 0) {
    items.push({
      key: 'ageChecks',
      icon: Personalcard,
      tone: 'warning',
      title: t('alerts.ageChecks', { count: pendingAgeCheckCount }),
      subtitle: t('alerts.ageChecksHint'),
      isManagerOnly: false,
      openScreen: () => navigate('AgeVerifications'),
    });
  }
  if (unbilledMl > 0) {
    items.push({
      key: 'unbilled',
      icon: MoneyRemove,
      tone: 'warning',
      title: t('alerts.unbilled', { volume: format.volume(unbilledMl) }),
      subtitle: t('alerts.unbilledHint'),
      isManagerOnly: false,
      openScreen: () => navigate('UnbilledPours'),
    });
  }
  if (tapsDueForCleaning.length > 0) {
    items.push({
      key: 'cleaning',
      icon: Broom,
      tone: 'warning',
      title: t('alerts.cleaning', { count: tapsDueForCleaning.length }),
      subtitle: t('alerts.cleaningHint'),
      isManagerOnly: true,
      openScreen: openCleaningScreen,
    });
  }
  return items;
}

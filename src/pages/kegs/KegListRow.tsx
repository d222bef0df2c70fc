import { KegRow, KegSquare } from '../../components/keg/KegRow';
import { TapNumber } from '../../components/keg/TapNumber';
import { ListRow } from '../../components/list/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import type { Keg, KegGroup } from '../../services/kegs';
import { useKegDateText } from './useKegDateText';

export function KegListRow({ keg, group }: { keg: Keg; group: KegGroup }) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const getDateText = useKegDateText();
  const openKeg = () => navigation.navigate('KegDetail', { kegId: keg.id });

  if (group === 'on_tap' && keg.tap) {
    const tapNumber = <TapNumber number={keg.tap.number} tone={keg.low ? 'danger' : 'neutral'} />;
    return (
      <KegRow keg={keg} leading={tapNumber} subtitle={keg.tap.stationName} onPress={openKeg} />
    );
  }
  if (keg.status === 'in_use')
    return <KegRow keg={keg} subtitle={getDateText(keg)} onPress={openKeg} />;
  return (
    <ListRow
      leading={<KegSquare keg={keg} />}
      title={keg.product.name}
      subtitle={getDateText(keg)}
      value={format.litres(keg.sizeMl)}
      onPress={openKeg}
    />
  );
}

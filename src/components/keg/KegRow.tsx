import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useFormat } from '../../hooks/useFormat';
import { IconSquare } from '../IconSquare';
import { ListRow } from '../list/ListRow';
import { ProgressBar } from '../ProgressBar';
import { KegIcon } from './KegIcon';

type Keg = Schemas['KegResponse'];

export function getFillLevel(keg: Keg): number {
  return keg.remainingMl / keg.sizeMl;
}

/** Returns a function that describes a keg's level, as in "21 L of 50 L left". */
export function useKegLevelText() {
  const { t } = useTranslation('kegs');
  const format = useFormat();
  return (keg: Keg) =>
    keg.status === 'empty'
      ? t('states.empty')
      : t('level', { remaining: format.volume(keg.remainingMl), size: format.litres(keg.sizeMl) });
}

export function KegSquare({ keg }: { keg: Keg }) {
  return (
    <IconSquare tone="neutral">
      <KegIcon color={keg.product.color} fillLevel={getFillLevel(keg)} />
    </IconSquare>
  );
}

interface KegRowProps {
  keg: Keg;
  subtitle: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** A keg with its remaining volume and a level bar. */
export function KegRow({ keg, leading = <KegSquare keg={keg} />, ...row }: KegRowProps) {
  const { t } = useTranslation('kegs');
  const format = useFormat();
  const getLevelText = useKegLevelText();
  const isEmpty = keg.status === 'empty';

  return (
    <ListRow
      {...row}
      leading={leading}
      title={keg.product.name}
      value={isEmpty ? t('states.empty') : format.volume(keg.remainingMl)}
      valueColor={keg.low ? 'danger' : 'text'}
      detail={
        isEmpty ? format.litres(keg.sizeMl) : t('leftOf', { size: format.litres(keg.sizeMl) })
      }
    >
      <ProgressBar
        progress={getFillLevel(keg)}
        label={getLevelText(keg)}
        color={keg.low ? 'danger' : 'accent'}
      />
    </ListRow>
  );
}

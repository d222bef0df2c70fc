import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import BoxRemove from 'iconsax-react-nativejs/dist/esm/BoxRemove';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { TileGrid } from '../../components/TileGrid';
import { useFormat } from '../../hooks/useFormat';
import { useMarkKegEmpty, type Keg } from '../../services/kegs';
import { useUpdateTap } from '../../services/stations';
import { AssignSheet } from './AssignSheet';
import { CorrectionSheet } from './CorrectionSheet';

type SheetName = 'assign' | 'unassign' | 'correction' | 'markEmpty';

export function KegActions({ keg }: { keg: Keg }) {
  const { t } = useTranslation('kegs');
  const format = useFormat();
  const updateTap = useUpdateTap();
  const markEmpty = useMarkKegEmpty(keg.id);
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const bindSheet = (name: SheetName) => ({
    visible: openSheet === name,
    onClose: () => setOpenSheet(undefined),
  });
  const bindTile = (name: SheetName) => ({
    label: t(`${name}.action`),
    write: true,
    onPress: () => setOpenSheet(name),
  });
  const isEmpty = keg.status === 'empty';

  return (
    <>
      <TileGrid>
        {!isEmpty && !keg.tap && <ActionTile icon={Drop} {...bindTile('assign')} />}
        {!isEmpty && keg.tap && (
          <ActionTile icon={ArrowSwapHorizontal} {...bindTile('assign')} label={t('assign.move')} />
        )}
        {keg.tap && <ActionTile icon={BoxRemove} tone="neutral" {...bindTile('unassign')} />}
        <ActionTile icon={Edit2} tone="neutral" {...bindTile('correction')} />
        {!isEmpty && <ActionTile icon={Slash} tone="danger" {...bindTile('markEmpty')} />}
      </TileGrid>
      <AssignSheet keg={keg} {...bindSheet('assign')} />
      <CorrectionSheet keg={keg} {...bindSheet('correction')} />
      <ConfirmSheet
        {...bindSheet('unassign')}
        title={t('unassign.title', { number: keg.tap?.number })}
        message={t('unassign.message')}
        confirmLabel={t('unassign.confirm')}
        onConfirm={() => keg.tapId && updateTap.mutateAsync({ tapId: keg.tapId, kegId: null })}
        successMessage={t('unassign.done')}
      />
      <ConfirmSheet
        {...bindSheet('markEmpty')}
        title={t('markEmpty.title')}
        message={t('markEmpty.message', { volume: format.volume(keg.remainingMl) })}
        confirmLabel={t('markEmpty.confirm')}
        onConfirm={() => markEmpty.mutateAsync()}
        successMessage={t('markEmpty.done')}
        destructive
      />
    </>
  );
}

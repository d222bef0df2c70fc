import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import BoxRemove from 'iconsax-react-nativejs/dist/esm/BoxRemove';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { TileGrid } from '../../components/TileGrid';
import { useFormat } from '../../hooks/useFormat';
import { useNamedSheets } from '../../hooks/useNamedSheets';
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
  const { openSheet, getSheetProps } = useNamedSheets<SheetName>();
  const getTileProps = (name: SheetName) => ({
    label: t(`${name}.action`),
    write: true,
    onPress: () => openSheet(name),
  });
  const isEmpty = keg.status === 'empty';

  return (
    <>
      {isEmpty && !keg.tap ? (
        <Button variant="surface" icon={Edit2} {...getTileProps('correction')} />
      ) : (
        <TileGrid>
          {!isEmpty && !keg.tap && <ActionTile icon={Drop} {...getTileProps('assign')} />}
          {!isEmpty && keg.tap && (
            <ActionTile
              icon={ArrowSwapHorizontal}
              {...getTileProps('assign')}
              label={t('assign.move')}
            />
          )}
          {keg.tap && <ActionTile icon={BoxRemove} tone="neutral" {...getTileProps('unassign')} />}
          <ActionTile icon={Edit2} tone="neutral" {...getTileProps('correction')} />
          {!isEmpty && <ActionTile icon={Slash} tone="danger" {...getTileProps('markEmpty')} />}
        </TileGrid>
      )}
      <AssignSheet keg={keg} {...getSheetProps('assign')} />
      <CorrectionSheet keg={keg} {...getSheetProps('correction')} />
      <ConfirmSheet
        {...getSheetProps('unassign')}
        title={t('unassign.title', { number: keg.tap?.number })}
        message={t('unassign.message')}
        confirmLabel={t('unassign.confirm')}
        onConfirm={() => keg.tapId && updateTap.mutateAsync({ tapId: keg.tapId, kegId: null })}
        successMessage={t('unassign.done')}
      />
      <ConfirmSheet
        {...getSheetProps('markEmpty')}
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

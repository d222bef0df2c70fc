import AddSquare from 'iconsax-react-nativejs/dist/esm/AddSquare';
import ArchiveBox from 'iconsax-react-nativejs/dist/esm/ArchiveBox';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import More from 'iconsax-react-nativejs/dist/esm/More';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { useRetireStation, useRotateStationKey, type Station } from '../../services/stations';
import { AddTapsSheet } from './AddTapsSheet';
import { ApiKeyPanel } from './ApiKeyPanel';
import { RenameSheet } from './RenameSheet';

const ACTIONS = [
  { value: 'rename', icon: Edit2 },
  { value: 'addTaps', icon: AddSquare },
  { value: 'rotate', icon: Key },
  { value: 'retire', icon: ArchiveBox },
] as const;

type SheetName = 'menu' | (typeof ACTIONS)[number]['value'];

export function StationMenu({ station }: { station: Station }) {
  const { t } = useTranslation(['stations', 'common']);
  const rotateKey = useRotateStationKey(station.id);
  const retireStation = useRetireStation(station.id);
  const { openSheet, getSheetProps } = useNamedSheets<SheetName>();
  // A retired station's key is still accepted for reports, so it can still be replaced.
  const actions = ACTIONS.filter(({ value }) => !station.retiredAt || value === 'rotate');

  return (
    <>
      <IconButton
        icon={More}
        label={t('common:actions.more')}
        write
        onPress={() => openSheet('menu')}
      />
      <OptionSheet
        {...getSheetProps('menu')}
        title={station.name}
        options={actions.map((action) => ({ ...action, label: t(`${action.value}.action`) }))}
        onSelect={openSheet}
      />
      <RenameSheet station={station} {...getSheetProps('rename')} />
      <AddTapsSheet station={station} {...getSheetProps('addTaps')} />
      <ConfirmSheet
        {...getSheetProps('rotate')}
        title={t('rotate.title')}
        message={t('rotate.message')}
        confirmLabel={t('rotate.confirm')}
        onConfirm={() => rotateKey.mutateAsync()}
        destructive
      />
      <Sheet
        visible={rotateKey.isSuccess}
        onClose={rotateKey.reset}
        title={t('key.title')}
        footer={<Button label={t('common:actions.done')} onPress={rotateKey.reset} />}
      >
        {rotateKey.data && <ApiKeyPanel apiKey={rotateKey.data.apiKey} />}
      </Sheet>
      <ConfirmSheet
        {...getSheetProps('retire')}
        title={t('retire.title', { name: station.name })}
        message={t('retire.message')}
        confirmLabel={t('retire.confirm')}
        onConfirm={() => retireStation.mutateAsync()}
        successMessage={t('retire.done')}
        destructive
      />
    </>
  );
}

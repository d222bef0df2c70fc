import { useQuery } from '@tanstack/react-query';
import Cpu from 'iconsax-react-nativejs/dist/esm/Cpu';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Sheet } from '../../components/sheets/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import type { Keg } from '../../services/kegs';
import { createStationsQuery, useUpdateTap } from '../../services/stations';
import { useTapRows } from './useTapRows';

const schema = object({ tapId: string().required() });

interface AssignSheetProps {
  keg: Keg;
  visible: boolean;
  onClose: () => void;
}

export function AssignSheet({ keg, visible, onClose }: AssignSheetProps) {
  const { t } = useTranslation(['kegs', 'stations']);
  const navigation = useAppNavigation();
  const query = useQuery({ ...createStationsQuery(keg.venueId), enabled: visible });
  const updateTap = useUpdateTap();
  const form = useForm({
    initialValues: { tapId: '' },
    schema,
    onSubmit: ({ tapId }) => updateTap.mutateAsync({ tapId, kegId: keg.id }),
    successMessage: ({ number }) => t('assign.done', { number }),
    onSuccess: onClose,
  });
  const rows = useTapRows({
    stations: query.data ?? [],
    excludedTapId: keg.tapId,
    value: form.values.tapId,
    onSelect: (tapId) => void form.setFieldValue('tapId', tapId),
  });
  const hasOtherTaps = rows.length > 0;

  function openStationForm() {
    onClose();
    navigation.navigate('StationForm');
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onHidden={form.reset}
      title={t('assign.title')}
      rows={rows}
      footer={
        hasOtherTaps && (
          <SubmitButton form={form} label={t('assign.confirm')} disabled={!form.dirty} />
        )
      }
    >
      <QueryBoundary query={query}>
        {() =>
          !hasOtherTaps && (
            <EmptyState icon={Cpu} title={t('assign.noTaps')} message={t('assign.noTapsMessage')}>
              <Button label={t('stations:add')} write onPress={openStationForm} />
            </EmptyState>
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}

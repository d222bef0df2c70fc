import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../hooks/useForm';
import { createNextTapNumberQuery, useAddTaps, type Station } from '../../services/stations';
import { NewTapsFields, newTapsSchema } from './NewTapsFields';

interface AddTapsSheetProps {
  station: Station;
  visible: boolean;
  onClose: () => void;
}

export function AddTapsSheet({ station, ...sheet }: AddTapsSheetProps) {
  const { t } = useTranslation(['stations', 'common']);
  const nextTapNumber = useQuery(createNextTapNumberQuery(station.venueId)).data?.number;
  const addTaps = useAddTaps(station.id);
  const form = useForm({
    initialValues: { tapCount: '1', firstTapNumber: String(nextTapNumber ?? '') },
    schema: newTapsSchema,
    onSubmit: (values) => addTaps.mutateAsync(values),
    successMessage: t('addTaps.done'),
    onSuccess: sheet.onClose,
  });

  return (
    <FormSheet
      {...sheet}
      title={t('addTaps.action')}
      form={form}
      submitLabel={t('common:actions.add')}
      confirmDiscard={false}
    >
      <NewTapsFields form={form} />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormTextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { createTextRule } from '../../domain/fieldRules';
import { useForm } from '../../hooks/useForm';
import { useRenameStation, type Station } from '../../services/stations';

const schema = object({ name: createTextRule(60) });

interface RenameSheetProps {
  station: Station;
  visible: boolean;
  onClose: () => void;
}

export function RenameSheet({ station, ...sheet }: RenameSheetProps) {
  const { t } = useTranslation(['stations', 'common']);
  const renameStation = useRenameStation(station.id);
  const form = useForm({
    initialValues: { name: station.name },
    schema,
    onSubmit: (values) => renameStation.mutateAsync(values),
    successMessage: t('common:saved'),
    onSuccess: sheet.onClose,
  });

  return (
    <FormSheet
      {...sheet}
      title={t('rename.title')}
      form={form}
      submitLabel={t('common:actions.save')}
    >
      <FormTextField form={form} name="name" label={t('form.name')} />
    </FormSheet>
  );
}

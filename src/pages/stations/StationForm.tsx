import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/FormScreen';
import { Surface } from '../../components/Surface';
import { createTextRule } from '../../domain/fieldRules';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { useCreateStation, type StationWithKey } from '../../services/stations';
import { NewTapsFields, newTapsSchema } from './NewTapsFields';

const schema = newTapsSchema.shape({ name: createTextRule(60) });

interface StationFormProps {
  nextTapNumber: number;
  onCreated: (station: StationWithKey) => void;
}

export function StationForm({ nextTapNumber, onCreated }: StationFormProps) {
  const { t } = useTranslation('stations');
  const createStation = useCreateStation(useMembership().venue.id);
  const form = useForm({
    initialValues: { name: '', tapCount: '', firstTapNumber: String(nextTapNumber) },
    schema,
    onSubmit: (values) => createStation.mutateAsync(values),
    successMessage: t('form.created'),
    onSuccess: onCreated,
  });

  return (
    <FormScreen title={t('form.title')} form={form} submitLabel={t('add')}>
      <Surface>
        <FormTextField
          form={form}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
        />
        <NewTapsFields form={form} />
      </Surface>
    </FormScreen>
  );
}

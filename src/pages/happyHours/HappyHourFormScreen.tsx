import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { FormNumberField, FormTextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard } from '../../components/states/Skeleton';
import { Surface } from '../../components/Surface';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { createHappyHourQuery, type HappyHour } from '../../services/happyHours';
import { ProductFields } from './ProductFields';
import { ScheduleFields } from './ScheduleFields';
import { useHappyHourForm } from './useHappyHourForm';

function HappyHourForm({ happyHour }: { happyHour?: HappyHour }) {
  const { t } = useTranslation(['happyHours', 'common']);
  const form = useHappyHourForm(happyHour);

  return (
    <FormScreen
      title={t(happyHour ? 'form.editTitle' : 'form.createTitle')}
      form={form}
      submitLabel={t('common:actions.save')}
    >
      <Surface>
        <FormTextField
          form={form}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
        />
        <FormNumberField form={form} name="discountPercent" label={t('form.discount')} suffix="%" />
      </Surface>
      <Surface>
        <ScheduleFields form={form} />
      </Surface>
      <Surface>
        <ProductFields form={form} />
      </Surface>
    </FormScreen>
  );
}

function ExistingHappyHourForm({ happyHourId }: { happyHourId: string }) {
  const { t } = useTranslation('happyHours');
  const query = useQuery(createHappyHourQuery(happyHourId));
  if (hasUsableData(query)) return <HappyHourForm happyHour={query.data} />;
  return (
    <Screen title={t('form.editTitle')}>
      <QueryFallback
        query={query}
        skeleton={[200, 340].map((height) => (
          <SkeletonCard key={height} height={height} />
        ))}
      />
    </Screen>
  );
}

export function HappyHourFormScreen() {
  const happyHourId = useRouteParams('HappyHourForm')?.happyHourId;
  return happyHourId ? <ExistingHappyHourForm happyHourId={happyHourId} /> : <HappyHourForm />;
}

import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  FormNumberField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '../../components/form/fields';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard } from '../../components/states/Skeleton';
import { Surface } from '../../components/Surface';
import { formatHour } from '../../domain/hour';
import { useMembership } from '../../hooks/useMembership';
import { createVenueSettingsQuery, type VenueSettings } from '../../services/venues';
import { PositionFields } from './PositionFields';
import { TimezoneField } from './TimezoneField';
import { useVenueSettingsForm } from './useVenueSettingsForm';

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: formatHour(hour),
}));

const skeleton = (
  <>
    <SkeletonCard height={380} />
    <SkeletonCard height={240} />
  </>
);

function VenueSettingsEditor({ settings }: { settings: VenueSettings }) {
  const { t } = useTranslation(['venueSettings', 'common']);
  const form = useVenueSettingsForm(settings);

  return (
    <FormScreen
      title={t('title')}
      subtitle={settings.name}
      form={form}
      submitLabel={t('common:actions.save')}
    >
      <SectionHeader title={t('sections.listing')} />
      <Surface>
        <FormTextField form={form} name="name" label={t('name')} autoCapitalize="words" />
        <FormTextField form={form} name="city" label={t('city')} autoCapitalize="words" />
        <PositionFields form={form} />
        <FormSwitchField
          form={form}
          name="hasDigitalMenu"
          label={t('hasDigitalMenu.label')}
          hint={t('hasDigitalMenu.hint')}
        />
      </Surface>

      <SectionHeader title={t('sections.service')} />
      <Surface>
        <FormSwitchField
          form={form}
          name="ageCheckRequired"
          label={t('ageCheckRequired.label')}
          hint={t('ageCheckRequired.hint')}
        />
        <FormNumberField
          form={form}
          name="minAge"
          label={t('minAge.label')}
          suffix={t('minAge.suffix')}
        />
        <FormNumberField
          form={form}
          name="maxPourMl"
          label={t('maxPourMl.label')}
          hint={t('maxPourMl.hint')}
          suffix="ml"
        />
        <FormSwitchField
          form={form}
          name="hasDrinkLimit"
          label={t('hasDrinkLimit.label')}
          hint={t('hasDrinkLimit.hint')}
        />
        {form.values.hasDrinkLimit && (
          <FormNumberField
            form={form}
            name="drinkLimit"
            label={t('drinkLimit.label')}
            hint={t('drinkLimit.hint')}
          />
        )}
      </Surface>

      <SectionHeader title={t('sections.time')} />
      <Surface>
        <TimezoneField form={form} />
        <FormSelectField
          form={form}
          name="businessDayStartHour"
          label={t('businessDayStartHour.label')}
          hint={t('businessDayStartHour.hint')}
          options={HOUR_OPTIONS}
        />
        <FormTextField
          form={form}
          name="currency"
          label={t('currency.label')}
          hint={t(settings.currencyLocked ? 'currency.lockedHint' : 'currency.hint')}
          readOnly={settings.currencyLocked}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Surface>
    </FormScreen>
  );
}

export function VenueSettingsScreen() {
  const { t } = useTranslation('venueSettings');
  const { venue } = useMembership();
  const query = useQuery(createVenueSettingsQuery(venue.id));

  if (hasUsableData(query)) return <VenueSettingsEditor settings={query.data} />;
  return (
    <Screen title={t('title')} subtitle={venue.name}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { boolean, mixed, number, object, string } from 'yup';

import { createNumberRule, createTextRule } from '../../domain/fieldRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n/i18n';
import { useUpdateVenue, type VenueSettings, type VenueUpdate } from '../../services/venues';

const SUGGESTED_DRINK_LIMIT = 6;
/** Maps copy coordinates with up to this many decimals. */
const MAX_COORDINATE_DECIMALS = 16;

const createCoordinateRule = (limit: number) =>
  createNumberRule({ min: -limit, max: limit, maxDecimals: MAX_COORDINATE_DECIMALS }).transform(
    (degrees: number) => degrees && Number(degrees.toFixed(6)),
  );

const schema = object({
  name: createTextRule(60),
  city: createTextRule(60),
  lat: createCoordinateRule(90),
  lng: createCoordinateRule(180),
  hasDigitalMenu: boolean().required(),
  timezone: string().required(),
  businessDayStartHour: number().required(),
  currency: createTextRule(10)
    .uppercase()
    .matches(/^[A-Z]{3}$/, () => i18n.t('venueSettings:currency.invalid')),
  ageCheckRequired: boolean().required(),
  minAge: createNumberRule({ min: 16, max: 25 }),
  maxPourMl: createNumberRule({ min: 50, max: 5000 }),
  hasDrinkLimit: boolean().required(),
  drinkLimit: createNumberRule({ min: 1, max: 50 }).when('hasDrinkLimit', {
    is: false,
    then: () => mixed(),
  }),
});

function createInitialValues(settings: VenueSettings, formatNumber: (value: number) => string) {
  return {
    name: settings.name,
    city: settings.city,
    lat: formatNumber(settings.lat),
    lng: formatNumber(settings.lng),
    hasDigitalMenu: settings.hasDigitalMenu,
    timezone: settings.timezone,
    businessDayStartHour: settings.businessDayStartHour,
    currency: settings.currency,
    ageCheckRequired: settings.ageCheckRequired,
    minAge: formatNumber(settings.minAge),
    maxPourMl: formatNumber(settings.maxPourMl),
    hasDrinkLimit: settings.drinkLimit !== null,
    drinkLimit: formatNumber(settings.drinkLimit ?? SUGGESTED_DRINK_LIMIT),
  };
}

function convertToUpdate(values: object): VenueUpdate {
  const { hasDrinkLimit, drinkLimit, ...update } = schema.cast(values);
  return { ...update, drinkLimit: hasDrinkLimit ? drinkLimit : null };
}

/** Sending only these keeps what another manager has changed in the meantime. */
function pickChangedFields(previous: VenueUpdate, next: VenueUpdate): VenueUpdate {
  return Object.fromEntries(
    Object.entries(next).filter(([name, value]) => value !== previous[name as keyof VenueUpdate]),
  );
}

export function useVenueSettingsForm(settings: VenueSettings) {
  const { t } = useTranslation('venueSettings');
  const navigation = useAppNavigation();
  const updateVenue = useUpdateVenue(settings.id);
  const initialValues = createInitialValues(settings, useFormat().numberInput);

  return useForm({
    initialValues,
    schema,
    onSubmit: (values) =>
      updateVenue.mutateAsync(
        pickChangedFields(convertToUpdate(initialValues), convertToUpdate(values)),
      ),
    successMessage: t('saved'),
    onSuccess: () => navigation.goBack(),
  });
}

export type VenueSettingsForm = ReturnType<typeof useVenueSettingsForm>;

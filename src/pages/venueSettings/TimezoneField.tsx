import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldError } from '../../components/form/binding';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/list/RowGroup';
import { OptionRows } from '../../components/sheets/OptionSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { NoResults } from '../../components/states/NoResults';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { SkeletonRows } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { getLanguage } from '../../i18n/i18n';
import { createTimezonesQuery, type TimezoneOption } from '../../services/venues';
import { searchTimezones } from './searchTimezones';
import type { VenueSettingsForm } from './useVenueSettingsForm';

interface TimezoneSearchProps {
  value: string;
  onSelect: (name: string) => void;
}

const MAX_RESULT_COUNT = 15;

/** Until the user types, it offers the current time zone and the phone's. */
function TimezoneSearch({ value, onSelect }: TimezoneSearchProps) {
  const { t } = useTranslation('venueSettings');
  const suggestedNames = [value, useDevice().localization.getTimeZone()];
  const [searchText, setSearchText] = useState('');
  const query = useQuery(createTimezonesQuery(getLanguage()));
  const isSearching = searchText.trim() !== '';

  function renderResults(timezones: TimezoneOption[]) {
    const results = isSearching
      ? searchTimezones(timezones, searchText)
      : timezones.filter(({ name }) => suggestedNames.includes(name));
    if (isSearching && results.length === 0) {
      return <NoResults filters={[searchText]} onClear={() => setSearchText('')} />;
    }
    const options = results.slice(0, MAX_RESULT_COUNT).map(({ name, city, country }) => ({
      value: name,
      label: `${city}, ${country}`,
      description: name,
    }));
    return (
      <>
        <RowGroup onSurface>
          <OptionRows options={options} value={value} onSelect={onSelect} />
        </RowGroup>
        {results.length > options.length && (
          <Text variant="secondary">{t('timezone.moreResults')}</Text>
        )}
      </>
    );
  }

  return (
    <>
      <TextField
        label={t('timezone.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={60}
      />
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={2} />} banner={false}>
        {({ items }) => renderResults(items)}
      </QueryBoundary>
    </>
  );
}

export function TimezoneField({ form }: { form: VenueSettingsForm }) {
  const { t } = useTranslation('venueSettings');
  const [isOpen, setIsOpen] = useState(false);

  function selectTimezone(name: string) {
    setIsOpen(false);
    void form.setFieldValue('timezone', name);
  }

  return (
    <PickerField
      label={t('timezone.label')}
      valueText={form.values.timezone}
      error={getFieldError({ form, name: 'timezone' })}
      onPress={() => setIsOpen(true)}
    >
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={t('timezone.label')}>
        <TimezoneSearch value={form.values.timezone} onSelect={selectTimezone} />
      </Sheet>
    </PickerField>
  );
}

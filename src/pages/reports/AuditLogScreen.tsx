import { useInfiniteQuery } from '@tanstack/react-query';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { NoResults } from '../../components/states/NoResults';
import { toCalendarDate } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { createAuditEntriesQuery, type AuditCategory } from '../../services/audit';
import { AUDIT_CATEGORIES, AUDIT_ICONS } from './auditCategories';
import { AuditEntryRow } from './AuditEntryRow';

export function AuditLogScreen() {
  const { t } = useTranslation('reports');
  const { venue } = useMembership();
  const format = useFormat(venue.timezone);
  const [category, setCategory] = useState<AuditCategory>();
  const [isChoosing, setIsChoosing] = useState(false);
  const query = useInfiniteQuery(createAuditEntriesQuery(venue.id, category));
  const getLabel = (value?: AuditCategory) => t(`audit.categories.${value ?? 'all'}`);

  return (
    <Screen title={t('audit.title')} subtitle={venue.name} scroll={false}>
      <PagedList
        query={query}
        header={
          <ChipRow>
            <Chip
              dropdown
              selected={category !== undefined}
              label={getLabel(category)}
              onPress={() => setIsChoosing(true)}
            />
          </ChipRow>
        }
        sections={{
          getKey: (entry) => toCalendarDate(entry.at, venue.timezone),
          getHeader: (date) => ({ title: format.dayHeading(date) }),
        }}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        empty={
          category ? (
            <NoResults filters={[getLabel(category)]} onClear={() => setCategory(undefined)} />
          ) : (
            <EmptyState
              icon={ClipboardText}
              title={t('audit.empty.title')}
              message={t('audit.empty.message')}
            />
          )
        }
      />
      <OptionSheet
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('audit.filter')}
        options={[undefined, ...AUDIT_CATEGORIES].map((value) => ({
          value,
          label: getLabel(value),
          icon: value ? AUDIT_ICONS[value] : ClipboardText,
        }))}
        value={category}
        onSelect={setCategory}
      />
    </Screen>
  );
}

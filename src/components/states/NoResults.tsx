import SearchStatus from 'iconsax-react-nativejs/dist/esm/SearchStatus';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from './EmptyState';

interface NoResultsProps {
  /** The search text and the labels of the filters. Those that are off may be falsy. */
  filters: (string | false | null | undefined)[];
  onClear: () => void;
}

export function NoResults({ filters, onClear }: NoResultsProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchStatus}
      tone="neutral"
      title={t('noResults.title')}
      message={t('noResults.message', { filter: filters.filter(Boolean).join(' · ') })}
    >
      <Button variant="secondary" label={t('actions.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}

import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import MenuBoard from 'iconsax-react-nativejs/dist/esm/MenuBoard';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import type { VenueSearch } from './useVenueSearch';

export function VenueFilterChips({ search }: { search: VenueSearch }) {
  const { t } = useTranslation('discover');
  const { hasTaps, hasDigitalMenu } = search.filters;
  return (
    <ChipRow>
      <Chip
        icon={Drop}
        label={t('hasTaps')}
        selected={hasTaps}
        onPress={() => search.changeFilters({ hasTaps: !hasTaps })}
      />
      <Chip
        icon={MenuBoard}
        label={t('digitalMenu')}
        selected={hasDigitalMenu}
        onPress={() => search.changeFilters({ hasDigitalMenu: !hasDigitalMenu })}
      />
    </ChipRow>
  );
}

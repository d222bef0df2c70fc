import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/list/ListRow';
import type { VenueListItem } from '../../services/discovery';
import { useVenueLocationLabel } from './useVenueLocationLabel';

interface VenueRowProps {
  venue: VenueListItem;
  isSelected: boolean;
  onPress: () => void;
  /** Omitted when there is no map. */
  onShowOnMap?: () => void;
}

export function VenueRow({ venue, isSelected, onPress, onShowOnMap }: VenueRowProps) {
  const { t } = useTranslation('discover');
  const formatLocation = useVenueLocationLabel();
  const features = [
    venue.hasTaps && t('tapCount', { count: venue.tapCount }),
    venue.hasDigitalMenu && t('digitalMenu'),
  ];
  const subtitleLines = [formatLocation(venue), features.filter(Boolean).join(' · ')];

  return (
    <View
      testID={isSelected ? 'selected-venue' : undefined}
      className={isSelected ? 'bg-accent-soft' : 'bg-surface'}
    >
      <ListRow
        icon={Shop}
        title={venue.name}
        subtitle={subtitleLines.filter(Boolean).join('\n')}
        onPress={onPress}
        action={
          onShowOnMap && (
            <IconButton
              icon={Location}
              variant={isSelected ? 'primary' : 'secondary'}
              label={t('showOnMap', { venue: venue.name })}
              onPress={onShowOnMap}
            />
          )
        }
      >
        {venue.hasHappyHourNow && (
          <View className="flex-row">
            <Badge tone="success" label={t('happyHour')} />
          </View>
        )}
      </ListRow>
    </View>
  );
}

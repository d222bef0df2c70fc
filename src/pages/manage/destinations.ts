import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import CardTick from 'iconsax-react-nativejs/dist/esm/CardTick';
import Chart2 from 'iconsax-react-nativejs/dist/esm/Chart2';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Cpu from 'iconsax-react-nativejs/dist/esm/Cpu';
import DiscountShape from 'iconsax-react-nativejs/dist/esm/DiscountShape';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';

import type { Membership } from '../../api/types';
import { KegGlyph } from '../../components/keg/KegGlyph';
import type { Dashboard } from '../../services/dashboard';

const GROUPS = [
  {
    name: 'guests',
    destinations: [
      { routeName: 'Sessions', icon: Timer1 },
      { routeName: 'AgeVerifications', icon: Personalcard },
      { routeName: 'HappyHours', icon: DiscountShape },
    ],
  },
  {
    name: 'taproom',
    destinations: [
      { routeName: 'Kegs', icon: KegGlyph },
      { routeName: 'Products', icon: Tag },
      { routeName: 'Stations', icon: Cpu },
    ],
  },
  {
    name: 'team',
    destinations: [
      { routeName: 'People', icon: People },
      { routeName: 'ServiceCards', icon: CardTick },
      { routeName: 'ServicePours', icon: Broom },
    ],
  },
  {
    name: 'venue',
    destinations: [
      { routeName: 'Reports', icon: Chart2 },
      { routeName: 'AuditLog', icon: ClipboardText },
      { routeName: 'VenueSettings', icon: Shop },
    ],
  },
] as const;

type RouteName = (typeof GROUPS)[number]['destinations'][number]['routeName'];

const OPERATOR_ROUTE_NAMES: RouteName[] = ['Sessions', 'AgeVerifications'];

export function listDestinationGroups(role: Membership['role']) {
  return GROUPS.map(({ name, destinations }) => ({
    name,
    destinations: destinations.filter(
      ({ routeName }) => role === 'manager' || OPERATOR_ROUTE_NAMES.includes(routeName),
    ),
  })).filter(({ destinations }) => destinations.length > 0);
}

/** The number of things that need attention behind each destination. */
export function getBadgeCounts({ alerts }: Dashboard): Partial<Record<RouteName, number>> {
  return {
    AgeVerifications: alerts.pendingAgeCheckCount,
    Kegs: alerts.lowKegs.length,
    Stations: alerts.offlineStations.length + alerts.tapsDueForCleaning.length,
  };
}

import Card from 'iconsax-react-nativejs/dist/esm/Card';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import ChartSquare from 'iconsax-react-nativejs/dist/esm/ChartSquare';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Discover from 'iconsax-react-nativejs/dist/esm/Discover';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import User from 'iconsax-react-nativejs/dist/esm/User';

import type { IconComponent } from '../../components/Icon';
import type { TabParamList } from '../paramLists';

export const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Home: Home2,
  VirtualCard: ScanBarcode,
  History: Clock,
  Discover,
  Dashboard: ChartSquare,
  Scan,
  Cards: Card,
  Manage: Category,
  Account: User,
};

import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';

import type { Schemas } from '../../api/types';

export const PURPOSES: Schemas['ServicePurpose'][] = ['tasting', 'waste', 'cleaning'];

export const PURPOSE_ICONS = { tasting: Drop, waste: Trash, cleaning: Broom };

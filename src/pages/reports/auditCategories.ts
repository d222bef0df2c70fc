import Card from 'iconsax-react-nativejs/dist/esm/Card';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';

import type { IconComponent } from '../../components/Icon';
import { KegGlyph } from '../../components/keg/KegGlyph';
import type { AuditCategory } from '../../services/audit';

export const AUDIT_CATEGORIES = ['prices', 'equipment', 'cards', 'people', 'settings'] as const;

export const AUDIT_ICONS: Record<AuditCategory, IconComponent> = {
  prices: Tag,
  equipment: KegGlyph,
  cards: Card,
  people: People,
  settings: Shop,
};

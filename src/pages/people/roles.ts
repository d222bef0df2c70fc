import Crown1 from 'iconsax-react-nativejs/dist/esm/Crown1';
import User from 'iconsax-react-nativejs/dist/esm/User';

import type { Role } from '../../services/people';

export const ROLES: Role[] = ['operator', 'manager'];

export const ROLE_ICONS = { operator: User, manager: Crown1 };

export function getOtherRole(role: Role): Role {
  return role === 'manager' ? 'operator' : 'manager';
}

import { createContext, useContext } from 'react';

import type { Membership } from '../api/types';

export const MembershipContext = createContext<Membership | undefined>(undefined);

/** The selected membership in staff mode, and `undefined` in customer mode. */
export function useOptionalMembership(): Membership | undefined {
  return useContext(MembershipContext);
}

/** The selected membership, with its role and venue. Staff screens exist only while there is one. */
export function useMembership(): Membership {
  const membership = useOptionalMembership();
  if (!membership) throw new Error('useMembership must be called in a staff screen');
  return membership;
}

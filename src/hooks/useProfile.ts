import { createContext, useContext } from 'react';

import type { Profile } from '../api/types';

export const ProfileContext = createContext<Profile | undefined>(undefined);

/** The signed-in user's profile. It has always loaded before a signed-in screen mounts. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile must be called in a signed-in screen');
  return profile;
}

import type { CustomerAgeVerification } from '../../services/ageVerifications';

export interface VenueAgeChecks {
  /** The venue's id. */
  id: string;
  current: CustomerAgeVerification;
  earlier: CustomerAgeVerification[];
}

/** `verifications` are newest first, so the first one of a venue is its current status. */
export function groupByVenue(verifications: CustomerAgeVerification[]): VenueAgeChecks[] {
  const groups = new Map<string, VenueAgeChecks>();
  for (const verification of verifications) {
    const { venueId } = verification;
    const group = groups.get(venueId);
    if (group) group.earlier.push(verification);
    else groups.set(venueId, { id: venueId, current: verification, earlier: [] });
  }
  return [...groups.values()];
}

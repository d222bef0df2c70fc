import type { ListSections } from '../../components/list/listEntries';
import { toBusinessDate } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';

/** Groups a list by the venue's business day. */
export function useDaySections<Item>(getTime: (item: Item) => string): ListSections<Item> {
  const { venue } = useMembership();
  const format = useFormat(venue.timezone);
  return {
    getKey: (item) => toBusinessDate(getTime(item), venue),
    // Not "Today" or "Yesterday", which change at midnight while the business day goes on.
    getHeader: (businessDate) => ({ title: format.longDate(businessDate) }),
  };
}

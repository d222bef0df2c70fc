import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/list/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Session } from '../../services/sessions';
import { getHolderLabel } from './holderLabel';

export function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useAppNavigation();
  const { venue, closedAt } = session;
  const format = useFormat(venue.timezone);
  const openingTime = format.time(session.openedAt);
  const period = closedAt
    ? `${openingTime}–${format.time(closedAt)}`
    : t('since', { time: openingTime });
  const pourCount = t('common:pourCount', { count: session.pourCount });
  const isNarrow = useIsNarrowWindow();
  const isService = session.cardKind === 'service';

  return (
    <ListRow
      leading={<Avatar name={session.holderName} size={40} />}
      title={getHolderLabel(session)}
      subtitle={isNarrow ? period : `${period} · ${pourCount}`}
      value={isService ? t('uncharged') : format.money(session.totalMinor, venue.currency)}
      valueColor={isService ? 'textSecondary' : undefined}
      detail={format.volume(session.totalMl)}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}

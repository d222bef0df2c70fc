import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ListRow } from '../../components/list/ListRow';
import { useFormat } from '../../hooks/useFormat';

interface SessionRowProps {
  session: Schemas['SessionResponse'];
  onPress: () => void;
}

export function SessionRow({ session, onPress }: SessionRowProps) {
  const { t } = useTranslation(['history', 'common']);
  const format = useFormat();
  const { openedAt, closedAt, venue } = session;
  const pourCount = t('common:pourCount', { count: session.pourCount });

  return (
    <ListRow
      icon={Timer1}
      tone={closedAt ? 'neutral' : 'success'}
      title={venue.name}
      subtitle={`${pourCount} · ${format.millilitres(session.totalMl)}`}
      value={format.money(session.totalMinor, venue.currency)}
      detail={
        closedAt
          ? `${format.time(openedAt)}–${format.time(closedAt)}`
          : `${t('session.statuses.open')} · ${format.time(openedAt)}`
      }
      onPress={onPress}
    />
  );
}

import { useQuery } from '@tanstack/react-query';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { myOpenSessionsQuery, type OpenSession } from '../../services/sessions';

const POLLING_INTERVAL_MS = 10_000;

/** Secondary to the code, so it takes no space until there is a session to show. */
export function OpenSessions() {
  const { t } = useTranslation('virtualCard');
  const refetchInterval = usePollingInterval(POLLING_INTERVAL_MS);
  const query = useQuery({ ...myOpenSessionsQuery, refetchInterval });
  useRefetchOnFocus(query);
  const sessions = query.data?.items ?? [];
  if (sessions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t(sessions.length > 1 ? 'sessions.titleSeveral' : 'sessions.title')} />
      <RowGroup>
        {sessions.map((session) => (
          <OpenSessionRow key={session.id} session={session} />
        ))}
      </RowGroup>
      <OfflineBanner query={query} />
    </>
  );
}

function OpenSessionRow({ session }: { session: OpenSession }) {
  const { t } = useTranslation('virtualCard');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { venue, cardId, cardKind, cardLast4, drinkAllowance } = session;

  return (
    <ListRow
      icon={Shop}
      title={cardKind === 'virtual' ? venue.name : `${venue.name} ·· ${cardLast4}`}
      subtitle={t('sessions.since', {
        volume: format.volume(session.totalMl),
        time: format.time(session.openedAt),
      })}
      value={format.money(session.balanceMinor, venue.currency)}
      detail={t('sessions.left')}
      onPress={() => navigation.navigate('MyCard', { cardId })}
    >
      {drinkAllowance && <DrinksLeft allowance={drinkAllowance} />}
    </ListRow>
  );
}

function DrinksLeft({ allowance }: { allowance: Schemas['DrinkAllowance'] }) {
  const { t } = useTranslation('virtualCard');
  const format = useFormat();
  const { leftDrinkCount, limitDrinkCount } = allowance;
  const isReached = leftDrinkCount === 0;
  const label = isReached
    ? t('sessions.limitReached')
    : t('sessions.drinksLeft', { left: format.number(leftDrinkCount, 1), limit: limitDrinkCount });

  return (
    <>
      <ProgressBar progress={leftDrinkCount / limitDrinkCount} label={label} />
      <Text variant="secondary" color={isReached ? 'warning' : undefined}>
        {label}
      </Text>
    </>
  );
}

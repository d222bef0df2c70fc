import { useInfiniteQuery } from '@tanstack/react-query';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useTranslation } from 'react-i18next';

import { GlassSquare } from '../../components/GlassIcon';
import { ListRow } from '../../components/list/ListRow';
import { PagedList } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { createVenuePoursQuery, type VenuePour } from '../../services/pours';
import { getHolderLabel } from './holderLabel';
import { useDaySections } from './useDaySections';

export function UnbilledPoursScreen() {
  const { t } = useTranslation('sessions');
  const { venue } = useMembership();
  const query = useInfiniteQuery(createVenuePoursQuery(venue.id, { kind: 'unbilled' }));
  const sections = useDaySections((pour: VenuePour) => pour.at);
  const hasPours = Boolean(query.data?.pages[0]?.items.length);

  return (
    <Screen title={t('unbilled.title')} subtitle={venue.name} scroll={false}>
      <PagedList
        query={query}
        sections={sections}
        header={hasPours && <Notice tone="accent" message={t('unbilled.explanation')} />}
        renderItem={(pour) => <UnbilledPourRow pour={pour} />}
        empty={
          <EmptyState
            icon={TickCircle}
            tone="success"
            title={t('unbilled.emptyTitle')}
            message={t('unbilled.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function UnbilledPourRow({ pour }: { pour: VenuePour }) {
  const { t } = useTranslation(['sessions', 'kegs']);
  const navigation = useAppNavigation();
  const { venue, product, cardId, sessionId, hasHolderChanged } = pour;
  const format = useFormat(venue.timezone);

  function openRecord() {
    // The card now holds another guest's money, so it must not be charged for this pour.
    if (hasHolderChanged) navigation.navigate('SessionDetail', { sessionId });
    else navigation.navigate('CardDetail', { cardId });
  }

  return (
    <ListRow
      leading={<GlassSquare color={product.color} />}
      title={getHolderLabel(pour)}
      subtitle={`${product.name} · ${t('kegs:tapNumber', { number: pour.tapNumber })} · ${format.time(pour.at)}`}
      value={format.millilitres(pour.unbilledMl)}
      valueColor="warning"
      detail={format.money(pour.unbilledMinor, venue.currency)}
      onPress={openRecord}
    >
      {hasHolderChanged && <Text variant="label">{t('unbilled.holderChanged')}</Text>}
    </ListRow>
  );
}

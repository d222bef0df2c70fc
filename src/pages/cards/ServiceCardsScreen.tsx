import { useInfiniteQuery } from '@tanstack/react-query';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/sheets/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { createCardSearchQuery, type IssuedCardBatch } from '../../services/cards';
import { CardRow } from './CardRow';
import { IssuedCards } from './issuing/IssuedCards';
import { ServiceCardSheet } from './issuing/ServiceCardSheet';

export function ServiceCardsScreen() {
  const { t } = useTranslation('cards');
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const query = useInfiniteQuery(createCardSearchQuery(venue.id, { kind: 'service' }));
  const [isIssuing, setIsIssuing] = useState(false);
  const [issuedBatch, setIssuedBatch] = useState<IssuedCardBatch>();
  const issueProps = {
    write: true,
    icon: Add,
    label: t('service.issue'),
    onPress: () => setIsIssuing(true),
  };

  return (
    <Screen
      title={t('service.title')}
      subtitle={venue.name}
      scroll={false}
      right={<IconButton {...issueProps} size={24} variant="primary" />}
    >
      <PagedList
        query={query}
        renderItem={(card) => (
          <CardRow
            card={card}
            onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
          />
        )}
        empty={
          <EmptyState icon={Broom} title={t('service.emptyTitle')} message={t('service.message')}>
            <Button {...issueProps} />
          </EmptyState>
        }
        footer={
          <Button
            variant="text"
            label={t('service.pours')}
            onPress={() => navigation.navigate('ServicePours')}
          />
        }
      />
      <ServiceCardSheet
        visible={isIssuing}
        onClose={() => setIsIssuing(false)}
        onIssued={setIssuedBatch}
      />
      <Sheet
        visible={issuedBatch !== undefined}
        onClose={() => setIssuedBatch(undefined)}
        title={t('issue.ready', { count: 1 })}
      >
        {issuedBatch && <IssuedCards batch={issuedBatch} />}
      </Sheet>
    </Screen>
  );
}

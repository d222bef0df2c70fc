import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Surface } from '../../components/Surface';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import type { IssuedCardBatch } from '../../services/cards';
import { IssueCardsForm } from './issuing/IssueCardsForm';
import { IssuedCards } from './issuing/IssuedCards';

export function IssueCardsScreen() {
  const { t } = useTranslation(['cards', 'common']);
  const tagUid = useRouteParams('IssueCards')?.tagUid;
  const navigation = useAppNavigation();
  const [batch, setBatch] = useState<IssuedCardBatch>();

  if (!batch) return <IssueCardsForm tagUid={tagUid} onIssued={setBatch} />;

  const singleCard = batch.items.length === 1 ? batch.items[0] : undefined;
  return (
    <Screen title={t('issue.title')}>
      <Surface>
        <IssuedCards batch={batch} />
      </Surface>
      {singleCard ? (
        <Button
          variant="surface"
          label={t('issue.openCard')}
          onPress={() => navigation.replace('CardDetail', { cardId: singleCard.id })}
        />
      ) : (
        <Button
          variant="surface"
          label={t('common:actions.done')}
          onPress={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

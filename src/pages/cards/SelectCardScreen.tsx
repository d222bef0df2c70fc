import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { createStaffCardQuery } from '../../services/cards';
import { AttachTagFlow } from './select/AttachTagFlow';
import { LinkCustomerFlow } from './select/LinkCustomerFlow';
import { OpenSessionFlow } from './select/OpenSessionFlow';
import { ReplaceFlow } from './select/ReplaceFlow';
import { TransferFlow } from './select/TransferFlow';

const FLOWS = { transfer: TransferFlow, replace: ReplaceFlow, linkCustomer: LinkCustomerFlow };

function SourceCardFlow({ purpose, cardId }: { purpose: keyof typeof FLOWS; cardId: string }) {
  const { t } = useTranslation('cards');
  const query = useQuery(createStaffCardQuery(cardId));
  // The first data is kept, so that a retry after a lost response repeats the same request.
  const [source, setSource] = useState(query.data);
  if (!source && query.data) setSource(query.data);

  if (!source) {
    return (
      <Screen title={t('detail.title')}>
        <QueryFallback query={query} skeleton={<SkeletonCard height={380} />} />
      </Screen>
    );
  }
  const Flow = FLOWS[purpose];
  return <Flow source={source} />;
}

export function SelectCardScreen() {
  const params = useRouteParams('SelectCard');
  if (params.purpose === 'attachTag') return <AttachTagFlow tagUid={params.tagUid} />;
  if (params.purpose === 'openSession') return <OpenSessionFlow />;
  return <SourceCardFlow {...params} />;
}

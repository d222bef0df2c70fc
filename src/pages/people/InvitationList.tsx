import { useInfiniteQuery } from '@tanstack/react-query';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { PagedList } from '../../components/list/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { useSheetSelection } from '../../hooks/useSheetSelection';
import { createInvitationsQuery, type Invitation } from '../../services/people';
import { InvitationSheet } from './InvitationSheet';

interface InvitationListProps {
  header: ReactNode;
  footer: ReactNode;
}

export function InvitationList({ header, footer }: InvitationListProps) {
  const { t } = useTranslation(['people', 'common']);
  const { venue } = useMembership();
  const format = useFormat(venue.timezone);
  const query = useInfiniteQuery(createInvitationsQuery(venue.id));
  const { item: selectedInvitation, select, sheetProps } = useSheetSelection<Invitation>();

  function renderRow(invitation: Invitation) {
    const { email, role, expired, expiresAt } = invitation;
    const validity = expired
      ? t('invitation.expired')
      : t('invitation.validUntil', { date: format.shortDate(expiresAt) });
    return (
      <ListRow
        icon={Sms}
        tone={expired ? 'neutral' : 'accent'}
        title={email}
        subtitle={`${t(`common:roles.${role}`)} · ${validity}`}
        chevron={false}
        onPress={() => select(invitation)}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderRow}
        header={header}
        footer={footer}
        empty={
          <EmptyState
            icon={Sms}
            title={t('empty.invitations.title')}
            message={t('empty.invitations.message')}
          />
        }
      />
      {selectedInvitation && <InvitationSheet invitation={selectedInvitation} {...sheetProps} />}
    </>
  );
}

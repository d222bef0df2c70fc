import { useQuery } from '@tanstack/react-query';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/list/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { profileQuery } from '../../services/account';
import { InvitationCard } from './InvitationCard';
import { MembershipRow } from './MembershipRow';
import { WorkspaceRow } from './WorkspaceRow';

export function VenueSwitcherScreen() {
  const { t } = useTranslation('venueSwitcher');
  const query = useQuery(profileQuery);

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} onRefresh={query.refetch}>
      <QueryBoundary query={query}>
        {({ email, invitations, memberships }) => (
          <>
            {invitations.length > 0 && <SectionHeader title={t('invitation.section')} />}
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            <SectionHeader title={t('customerSection')} />
            <RowGroup>
              <WorkspaceRow icon={User} title={t('customer')} subtitle={t('customerDescription')} />
            </RowGroup>
            {memberships.length > 0 && (
              <>
                <SectionHeader title={t('staffSection')} />
                <RowGroup>
                  {memberships.map((membership) => (
                    <MembershipRow key={membership.id} membership={membership} />
                  ))}
                </RowGroup>
              </>
            )}
            {memberships.length === 0 && invitations.length === 0 && (
              <EmptyState
                icon={Shop}
                title={t('empty.title')}
                message={t('empty.message', { email })}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

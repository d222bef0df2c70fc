import Card from 'iconsax-react-nativejs/dist/esm/Card';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import { useTranslation } from 'react-i18next';

import { AgeStatusBadge } from '../../components/AgeStatus';
import { ListRow } from '../../components/list/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { Person } from '../../services/people';

/** Rows that open a person's cards and age verification at this venue. */
export function PersonRecords({ person, onNavigate }: { person: Person; onNavigate: () => void }) {
  const { t } = useTranslation(['people', 'cards']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const { venue } = useMembership();
  const { cards, ageVerification } = person;

  function openCard(cardId: string) {
    onNavigate();
    navigation.navigate('CardDetail', { cardId });
  }

  function openVerification(verificationId: string) {
    onNavigate();
    navigation.navigate('AgeVerificationDetail', { verificationId });
  }

  return (
    <>
      {cards.map(({ id, kind, numberLast4, balanceMinor }) => (
        <ListRow
          key={id}
          icon={kind === 'virtual' ? Mobile : Card}
          title={t(`cards:kinds.${kind}`, { last4: numberLast4 })}
          subtitle={format.money(balanceMinor, venue.currency)}
          onPress={() => openCard(id)}
        />
      ))}
      {ageVerification && (
        <ListRow
          chevron
          icon={Personalcard}
          title={t('ageCheck')}
          trailing={<AgeStatusBadge verification={ageVerification} />}
          onPress={() => openVerification(ageVerification.id)}
        />
      )}
    </>
  );
}

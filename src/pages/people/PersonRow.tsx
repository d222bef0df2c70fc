import { useTranslation } from 'react-i18next';

import { AgeStatusBadge } from '../../components/AgeStatus';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/useProfile';
import type { PeopleKind, Person } from '../../services/people';

interface PersonRowProps {
  person: Person;
  kind: PeopleKind;
  onPress: () => void;
}

export function PersonRow({ person, kind, onPress }: PersonRowProps) {
  const { t } = useTranslation(['people', 'common']);
  const isSelf = person.userId === useProfile().id;
  const { displayName, email, role, ageVerification } = person;
  const name = displayName || email;

  const badges = {
    staff: role && (
      <Badge label={t(`common:roles.${role}`)} tone={role === 'manager' ? 'accent' : 'neutral'} />
    ),
    users: ageVerification && <AgeStatusBadge verification={ageVerification} />,
  };

  return (
    <ListRow
      title={isSelf ? t('you', { name }) : name}
      leading={<Avatar name={displayName} size={40} />}
      trailing={badges[kind]}
      onPress={onPress}
    >
      {displayName !== '' && (
        <Text variant="secondary" numberOfLines={1} className="-mt-1.5">
          {email}
        </Text>
      )}
    </ListRow>
  );
}

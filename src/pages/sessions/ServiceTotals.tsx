import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { StatTile } from '../../components/StatTile';
import { TileGrid } from '../../components/TileGrid';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ServicePourTotals } from '../../services/pours';
import { PURPOSE_ICONS, PURPOSES } from './servicePurposes';

interface ServiceTotalsProps {
  people: ServicePourTotals[];
  selectedUserId: string | undefined;
  onSelect: (userId: string | undefined) => void;
}

/** The volume of each purpose, for everyone or for the selected person. */
export function ServiceTotals({ people, selectedUserId, onSelect }: ServiceTotalsProps) {
  const { t } = useTranslation(['sessions', 'cards', 'common']);
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const shownPeople = people.filter(({ userId }) => userId === (selectedUserId ?? userId));
  const showEveryone = { label: t('service.everyone'), onPress: () => onSelect(undefined) };

  return (
    <>
      <TileGrid columnCount={isLargeText ? 1 : undefined}>
        {PURPOSES.map((purpose) => (
          <StatTile
            key={purpose}
            icon={PURPOSE_ICONS[purpose]}
            label={t(`cards:purposes.${purpose}`)}
            value={format.volume(
              shownPeople.reduce((sum, person) => sum + person[`${purpose}Ml`], 0),
            )}
          />
        ))}
      </TileGrid>
      <SectionHeader
        title={t('service.byPerson')}
        action={selectedUserId ? showEveryone : undefined}
      />
      <RowGroup>
        {shownPeople.map((person) => (
          <ListRow
            key={person.userId}
            leading={<Avatar name={person.name} size={40} />}
            title={person.name ?? t('cards:deletedAccount')}
            subtitle={t('common:pourCount', { count: person.pourCount })}
            onPress={selectedUserId ? undefined : () => onSelect(person.userId)}
          >
            <View className="flex-row flex-wrap gap-1.5">
              {PURPOSES.filter((purpose) => person[`${purpose}Ml`] > 0).map((purpose) => (
                <Badge
                  key={purpose}
                  label={`${t(`cards:purposes.${purpose}`)} ${format.volume(person[`${purpose}Ml`])}`}
                />
              ))}
            </View>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}

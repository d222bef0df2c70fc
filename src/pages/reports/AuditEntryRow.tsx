import { View } from 'react-native';

import { IconSquare } from '../../components/IconSquare';
import { RowSeparator } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../hooks/useMembership';
import type { AuditEntry } from '../../services/audit';
import { AUDIT_ICONS } from './auditCategories';
import { useAuditText } from './useAuditText';

/** Unlike a `ListRow`, it never truncates its sentence. */
export function AuditEntryRow({ entry }: { entry: AuditEntry }) {
  const format = useFormat(useMembership().venue.timezone);
  const isLargeText = useIsLargeText();
  const { describeAction, describeChange } = useAuditText();

  return (
    <View>
      <View accessible className="flex-row gap-3 px-3.5 py-3">
        {!isLargeText && <IconSquare icon={AUDIT_ICONS[entry.category]} />}
        <View className="flex-1 justify-center gap-0.5">
          <View className={isLargeText ? '' : 'flex-row gap-2'}>
            <Text variant="rowTitle" className={isLargeText ? '' : 'flex-1'}>
              {describeAction(entry)}
            </Text>
            <Text variant="secondary" className="pt-0.5">
              {format.time(entry.at)}
            </Text>
          </View>
          {entry.changes.map((change) => (
            <Text key={change.field} variant="secondary">
              {describeChange(entry, change)}
            </Text>
          ))}
        </View>
      </View>
      <RowSeparator isInset={!isLargeText} />
    </View>
  );
}

import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { KegCorrection } from '../../services/kegs';

export function CorrectionRow({ correction }: { correction: KegCorrection }) {
  const { t } = useTranslation('kegs');
  const format = useFormat(useMembership().venue.timezone);
  const isEmptied = correction.remainingMl === 0;

  return (
    <ListRow
      icon={isEmptied ? Slash : Edit2}
      tone="neutral"
      title={t(isEmptied ? 'history.emptied' : 'history.corrected')}
      subtitle={[format.timestamp(correction.at), correction.byUserName]
        .filter(Boolean)
        .join(' · ')}
      value={format.volume(correction.remainingMl)}
      detail={t('history.previous', { volume: format.volume(correction.previousMl) })}
    >
      {correction.reason ? <Text variant="label">{correction.reason}</Text> : null}
    </ListRow>
  );
}

import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { Switch } from '../../components/form/Switch';
import { KegRow } from '../../components/keg/KegRow';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { Notice } from '../../components/Notice';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useMarkTapCleaned, useUpdateTap, type Tap } from '../../services/stations';

interface TapControlsProps {
  tap: Tap;
  onOpenKeg: (kegId: string) => void;
}

export function TapControls({ tap, onOpenKeg }: TapControlsProps) {
  const { t } = useTranslation('stations');
  const format = useFormat();
  const { showSuccess } = useFeedback();
  const updateTap = useUpdateTap();
  const markCleaned = useMarkTapCleaned(tap.id);
  const error = updateTap.error ?? markCleaned.error;
  const { keg, lastCleanedAt } = tap;

  return (
    <>
      <RowGroup onSurface>
        {keg && <KegRow keg={keg} subtitle={keg.product.style} onPress={() => onOpenKeg(keg.id)} />}
        <ListRow
          icon={Drop}
          tone={tap.enabled ? 'success' : 'neutral'}
          title={t('tap.enabled')}
          subtitle={t('tap.enabledHint')}
          action={
            <Switch
              label={t('tap.enabled')}
              value={tap.enabled}
              write
              disabled={updateTap.isPending}
              onChange={(enabled) => updateTap.mutate({ tapId: tap.id, enabled })}
            />
          }
        />
        <ListRow
          icon={Broom}
          tone={tap.cleaningDue ? 'warning' : 'neutral'}
          title={t(tap.cleaningDue ? 'tap.cleaningDue' : 'tap.cleaning')}
          subtitle={
            lastCleanedAt
              ? t('tap.lastCleaned', { time: format.relativeTime(lastCleanedAt) })
              : t('tap.neverCleaned')
          }
        >
          <Button
            variant="secondary"
            size="small"
            className="self-start"
            label={t('tap.markCleaned')}
            write
            loading={markCleaned.isPending}
            onPress={() =>
              markCleaned.mutate(undefined, { onSuccess: () => showSuccess(t('tap.cleaned')) })
            }
          />
        </ListRow>
      </RowGroup>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}

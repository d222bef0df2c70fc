import ArrowRotateLeft from 'iconsax-react-nativejs/dist/esm/ArrowRotateLeft';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DetailRow } from '../../components/list/DetailRow';
import { RowGroup } from '../../components/list/RowGroup';
import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { useVoidPour, type Pour } from '../../services/pours';

/** `pour` outlasts `sheet`, so that a closing sheet keeps its content. */
export interface PourSelection {
  pour: Pour;
  sheet?: 'details' | 'void';
}

interface PourSheetsProps {
  selection: PourSelection;
  onChange: (selection: PourSelection) => void;
}

/** The details of a pour, which lead a manager on to voiding it. */
export function PourSheets({ selection: { pour, sheet }, onChange }: PourSheetsProps) {
  const { t } = useTranslation(['sessions', 'kegs']);
  const { venue, role } = useMembership();
  const format = useFormat(venue.timezone);
  const voiding = useVoidPour();
  const { voidedAt, servicePurpose, unbilledMl } = pour;
  const cost = format.money(pour.costMinor, venue.currency);
  const canVoid = role === 'manager' && !voidedAt && !servicePurpose;
  const close = () => onChange({ pour });

  return (
    <>
      <Sheet
        visible={sheet === 'details'}
        onClose={close}
        title={pour.product.name}
        subtitle={`${t('kegs:tapNumber', { number: pour.tapNumber })} · ${format.dateTime(pour.at)}`}
        footer={
          canVoid && (
            <Button
              variant="dangerSoft"
              icon={ArrowRotateLeft}
              label={t('voiding.action')}
              write
              onPress={() => onChange({ pour, sheet: 'void' })}
            />
          )
        }
      >
        <RowGroup onSurface>
          <DetailRow label={t('pour.volume')} value={format.millilitres(pour.volumeMl)} />
          {!servicePurpose && (
            <DetailRow
              label={t('pour.price')}
              value={format.money(pour.pricePer100mlMinor, venue.currency)}
            />
          )}
          <DetailRow label={t('pour.cost')} value={servicePurpose ? t('uncharged') : cost} />
          {unbilledMl > 0 && (
            <DetailRow
              label={t('pour.unbilled')}
              value={format.millilitres(unbilledMl)}
              valueColor="warning"
            />
          )}
          {voidedAt && (
            <DetailRow
              label={t('pour.voided')}
              value={format.dateTime(voidedAt)}
              valueColor="danger"
            />
          )}
        </RowGroup>
      </Sheet>
      <ReasonSheet
        visible={sheet === 'void'}
        onClose={close}
        title={t('voiding.title')}
        message={t('voiding.message', { amount: cost })}
        confirmLabel={t('voiding.action')}
        placeholder={t('voiding.placeholder')}
        onConfirm={(reason) => voiding.mutateAsync({ pourId: pour.id, reason })}
        successMessage={t('voiding.success')}
        destructive
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/list/DetailRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useCloseSession, useOpenSession } from '../../../services/sessions';
import type { CardSheetProps } from './cardSheet';

/** Opens a session for the card, or shows its open session and closes it. */
export function SessionSheet({ card, ...sheet }: CardSheetProps) {
  const { t } = useTranslation('cards');
  const { venue, openSession: session } = card;
  const format = useFormat(venue.timezone);
  const navigation = useAppNavigation();
  const openSession = useOpenSession(venue.id);
  const closeSession = useCloseSession();

  if (!session) {
    return (
      <ConfirmSheet
        {...sheet}
        title={t('session.openTitle')}
        message={t('session.openMessage')}
        confirmLabel={t('session.open')}
        successMessage={t('session.opened')}
        onConfirm={() => openSession.mutateAsync(card.id)}
      />
    );
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={t('session.closeTitle')}
      message={t('session.closeMessage')}
      confirmLabel={t('session.close')}
      successMessage={t('session.closed')}
      onConfirm={() => closeSession.mutateAsync(session.id)}
    >
      <RowGroup onSurface>
        <DetailRow label={t('session.since')} value={format.time(session.openedAt)} />
        <DetailRow label={t('session.poured')} value={format.volume(session.totalMl)} />
        <DetailRow
          label={t('session.spent')}
          value={format.money(session.totalMinor, venue.currency)}
        />
      </RowGroup>
      <Button
        variant="text"
        size="small"
        label={t('session.showPours')}
        onPress={() => {
          sheet.onClose();
          navigation.navigate('SessionDetail', { sessionId: session.id });
        }}
      />
    </ConfirmSheet>
  );
}

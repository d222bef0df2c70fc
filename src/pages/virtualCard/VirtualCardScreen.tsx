import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ErrorState } from '../../components/states/ErrorState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useFullBrightness } from '../../device/useFullBrightness';
import { useScreenProtection } from '../../device/useScreenProtection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CodeCard } from './CodeCard';
import { OpenSessions } from './OpenSessions';
import { PouringCard, ReceiptCard } from './PourCard';
import { RefusalNotice } from './RefusalNotice';
import { useVirtualCard } from './useVirtualCard';

export function VirtualCardScreen() {
  const { t } = useTranslation('virtualCard');
  const isOnline = useIsOnline();
  const card = useVirtualCard();
  const { token, error, refusalCode } = card;
  const { status, venue, authorisation, pour } = card.pourStatus ?? {};
  useScreenProtection(card.isFocused);
  useFullBrightness(card.isFocused);

  if (status && venue && authorisation) {
    const pourProps = { authorisation, currency: venue.currency, onDismiss: card.dismissPour };
    const subtitle = t('atTap', { venue: venue.name, number: authorisation.tapNumber });
    return (
      <Screen title={t('title')} subtitle={subtitle}>
        {!pour && <OfflineBanner />}
        {pour ? (
          <ReceiptCard {...pourProps} pour={pour} />
        ) : (
          <PouringCard {...pourProps} status={status} />
        )}
        {/* Until the report, the drinks left exclude the whole reserved volume. */}
        {pour && <OpenSessions />}
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {!isOnline && token && <Notice icon={CloudCross} message={t('code.offline')} />}
      {refusalCode && <RefusalNotice code={refusalCode} />}
      {!token && error ? (
        <ErrorState error={error} onRetry={card.retry} />
      ) : (
        <CodeCard token={token} isCovered={!card.isVisible} />
      )}
      <OpenSessions />
    </Screen>
  );
}

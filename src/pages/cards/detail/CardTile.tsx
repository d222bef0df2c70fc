import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { PressableScale } from '../../../components/PressableScale';
import { WalletTile } from '../../../components/WalletTile';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import type { StaffCard } from '../../../services/cards';

export function CardTile({ card }: { card: StaffCard }) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { openSession, complimentaryMinor, servicePurpose, venue } = card;
  const sessionText =
    openSession && t('detail.sessionOpen', { volume: format.volume(openSession.totalMl) });

  if (servicePurpose) {
    return (
      <WalletTile
        variant="dark"
        label={t('service.label')}
        value={t(`purposes.${servicePurpose}`)}
        caption={sessionText ?? t('service.uncharged')}
      />
    );
  }

  const complimentaryText =
    complimentaryMinor > 0 &&
    t('detail.complimentary', { amount: format.money(complimentaryMinor, venue.currency) });

  return (
    <WalletTile
      variant="dark"
      label={t('detail.balance')}
      value={format.amount(card.balanceMinor)}
      unit={venue.currency}
      caption={[complimentaryText, sessionText].filter(Boolean).join('\n')}
      accessory={
        card.ageVerification?.status === 'verified' && (
          <PressableScale
            className="min-h-11 justify-center"
            onPress={() => navigation.navigate('CardAgeCheck', { cardId: card.id })}
          >
            <Badge tone="success" icon={ShieldTick} label={t('age.verified')} />
          </PressableScale>
        )
      }
    />
  );
}

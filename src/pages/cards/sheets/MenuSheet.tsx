import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import CardReceive from 'iconsax-react-nativejs/dist/esm/CardReceive';
import ConvertCard from 'iconsax-react-nativejs/dist/esm/ConvertCard';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import MoneySend from 'iconsax-react-nativejs/dist/esm/MoneySend';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import ProfileRemove from 'iconsax-react-nativejs/dist/esm/ProfileRemove';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCardLabels } from '../useCardLabels';
import type { CardSheetName, CardSheetProps } from './cardSheet';

interface MenuSheetProps extends CardSheetProps {
  onOpenSheet: (name: CardSheetName) => void;
}

export function MenuSheet({ card, onOpenSheet, ...sheet }: MenuSheetProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { formatMoney } = useCardLabels();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const cardId = card.id;
  const isPhysical = card.kind === 'physical';
  const isActive = card.status === 'active';

  const actions = [
    {
      isOffered: isPhysical && isActive,
      icon: CardReceive,
      title: t('return.title'),
      subtitle: t('return.menuHint'),
      onSelect: () => onOpenSheet('return'),
    },
    {
      isOffered: card.refundableMinor > 0,
      icon: MoneySend,
      title: t('refund.title'),
      subtitle: t('refund.menuHint', { amount: formatMoney(card.refundableMinor) }),
      onSelect: () => onOpenSheet('refund'),
    },
    {
      isOffered: card.availableMinor > 0,
      icon: ArrowSwapHorizontal,
      title: t('transfer.title'),
      subtitle: t('transfer.menuHint'),
      onSelect: () => navigation.navigate('SelectCard', { purpose: 'transfer', cardId }),
    },
    {
      isOffered: isPhysical,
      icon: ConvertCard,
      title: t('replace.title'),
      subtitle: t('replace.menuHint'),
      onSelect: () => navigation.navigate('SelectCard', { purpose: 'replace', cardId }),
    },
    {
      isOffered: isPhysical && isActive && !card.holder,
      icon: Link21,
      title: t('link.title'),
      subtitle: t('link.menuHint'),
      onSelect: () => navigation.navigate('SelectCard', { purpose: 'linkCustomer', cardId }),
    },
    {
      isOffered: isPhysical && card.holder !== null,
      icon: ProfileRemove,
      title: t('unlink.action'),
      subtitle: t('unlink.menuHint'),
      onSelect: () => onOpenSheet('unlink'),
    },
    {
      isOffered: true,
      icon: Personalcard,
      title: t('age.title'),
      subtitle: t('age.menuHint'),
      onSelect: () => navigation.navigate('CardAgeCheck', { cardId }),
    },
  ];

  return (
    <Sheet {...sheet} title={t('common:actions.more')}>
      <OfflineBanner />
      <RowGroup onSurface>
        {actions.map(
          ({ isOffered, onSelect, ...row }) =>
            isOffered && (
              <ListRow
                key={row.title}
                {...row}
                disabled={!isOnline}
                onPress={() => {
                  sheet.onClose();
                  onSelect();
                }}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}

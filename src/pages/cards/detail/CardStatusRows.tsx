import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import More from 'iconsax-react-nativejs/dist/esm/More';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import type { StaffCard } from '../../../services/cards';
import type { CardSheetName } from '../sheets/cardSheet';
import { useCardLabels } from '../useCardLabels';

interface DrinkAllowanceRowProps {
  allowance: Schemas['DrinkAllowance'];
  onExtend: () => void;
}

function DrinkAllowanceRow({ allowance, onExtend }: DrinkAllowanceRowProps) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const { leftDrinkCount, limitDrinkCount } = allowance;

  if (leftDrinkCount === 0) {
    return (
      <ListRow
        icon={Drop}
        tone="danger"
        title={t('drinks.reached')}
        subtitle={t('drinks.extend')}
        onPress={onExtend}
      />
    );
  }
  return (
    <ListRow
      chevron
      icon={Drop}
      title={t('drinks.left')}
      value={t('drinks.ratio', { left: format.number(leftDrinkCount, 1), limit: limitDrinkCount })}
      onPress={onExtend}
    >
      <ProgressBar label={t('drinks.left')} progress={leftDrinkCount / limitDrinkCount} />
    </ListRow>
  );
}

interface CardStatusRowsProps {
  card: StaffCard;
  onOpenSheet: (name: CardSheetName) => void;
}

/** What may stop the guest from pouring, and the way to the less frequent actions. */
export function CardStatusRows({ card, onOpenSheet }: CardStatusRowsProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { formatMoney } = useCardLabels();
  const navigation = useAppNavigation();
  const isActive = card.status === 'active';
  const ageStatus = card.ageVerification?.status ?? 'none';

  return (
    <RowGroup>
      {isActive && card.ageCheckRequired && ageStatus !== 'verified' && (
        <ListRow
          icon={Personalcard}
          tone={ageStatus === 'revoked' ? 'danger' : 'warning'}
          title={t(`age.${ageStatus}`)}
          subtitle={t('age.hint')}
          onPress={() => navigation.navigate('CardAgeCheck', { cardId: card.id })}
        />
      )}
      {card.reservedMinor > 0 && (
        <ListRow
          icon={Clock}
          tone="warning"
          title={t('release.row', { amount: formatMoney(card.reservedMinor) })}
          subtitle={t('release.rowHint', { amount: formatMoney(card.availableMinor) })}
          onPress={() => onOpenSheet('release')}
        />
      )}
      {isActive && card.drinkAllowance && (
        <DrinkAllowanceRow
          allowance={card.drinkAllowance}
          onExtend={() => onOpenSheet('drinkLimit')}
        />
      )}
      <ListRow
        icon={More}
        tone="neutral"
        title={t('common:actions.more')}
        subtitle={t(card.kind === 'physical' ? 'detail.physicalMoreHint' : 'detail.moreHint')}
        onPress={() => onOpenSheet('menu')}
      />
    </RowGroup>
  );
}

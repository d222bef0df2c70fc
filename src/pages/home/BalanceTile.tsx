import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { WalletTile } from '../../components/WalletTile';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import type { CurrencyTotal } from '../../services/wallet';

/** The virtual card, with one total per currency once the user has cards. */
export function BalanceTile({ totals }: { totals: CurrencyTotal[] }) {
  const { t } = useTranslation('home');
  const format = useFormat();
  const openTab = useOpenTab();
  const { displayName } = useProfile();
  const [mainTotal, ...otherTotals] = totals;
  const codeButton = (
    <Button
      size="small"
      variant="inverse"
      icon={ScanBarcode}
      label={t('showCode')}
      onPress={() => openTab('VirtualCard')}
    />
  );

  if (!mainTotal) {
    return (
      <WalletTile
        accessory={codeButton}
        label={t('virtualCard')}
        value={displayName || t('unnamedHolder')}
        caption={t('readyToUse')}
      />
    );
  }

  const otherAmounts = otherTotals.map((total) => format.money(total.balanceMinor, total.currency));
  const captionLines = [
    otherAmounts.length > 0 && t('otherTotals', { amounts: otherAmounts.join(' · ') }),
    t('cardCount', { count: totals.reduce((sum, total) => sum + total.cardCount, 0) }),
  ];
  return (
    <WalletTile
      accessory={codeButton}
      label={t('totalBalance')}
      value={format.amount(mainTotal.balanceMinor)}
      unit={mainTotal.currency}
      caption={captionLines.filter(Boolean).join('\n')}
    />
  );
}

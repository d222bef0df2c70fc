import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import Wifi from 'iconsax-react-nativejs/dist/esm/Wifi';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { SkeletonCard, SkeletonGroup } from '../../components/states/Skeleton';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useProfile } from '../../hooks/useProfile';
import type { CardToken } from '../../services/cardTokens';
import { layout } from '../../theme/layout';
import { CountdownRing } from './CountdownRing';
import { TokenQrCode } from './TokenQrCode';

interface CodeCardProps {
  /** Undefined while a token is being issued. */
  token: CardToken | undefined;
  isCovered: boolean;
}

const SURFACE_PADDING = 16;
const MAX_HEIGHT_SHARE = 0.42;
/** The rest of the white frame is the quiet zone that readers need. */
const CODE_SHARE = 0.78;
/** A larger hint would push the code under the tab bar of a small phone. */
const MAX_HINT_FONT_SCALE = 1.4;

export function CodeCard({ token, isCovered }: CodeCardProps) {
  const { t } = useTranslation('virtualCard');
  const { displayName } = useProfile();
  const isNarrow = useIsNarrowWindow();

  return (
    <Surface>
      <View className="min-h-11 flex-row items-center gap-3">
        {!isNarrow && <IconSquare icon={ScanBarcode} />}
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1}>
            {displayName || t('code.unnamedHolder')}
          </Text>
          <Text variant="secondary" maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}>
            {t('code.singleUse')}
          </Text>
        </View>
        <View className="size-11">{token && !isCovered && <CountdownRing token={token} />}</View>
      </View>
      <CodeFrame token={token} isCovered={isCovered} />
      <View className="flex-row items-center gap-2">
        <Icon icon={Wifi} size={18} color="textSecondary" />
        <Text variant="secondary" className="flex-1">
          {t('code.nfcHint')}
        </Text>
      </View>
    </Surface>
  );
}

function CodeFrame({ token, isCovered }: CodeCardProps) {
  const { t } = useTranslation('virtualCard');
  const window = useWindowDimensions();
  const width = window.width - 2 * (layout.gutter + SURFACE_PADDING);
  const height = Math.min(width, window.height * MAX_HEIGHT_SHARE);

  if (isCovered) {
    return (
      <View className="items-center justify-center gap-3 rounded-card bg-field" style={{ height }}>
        <Icon icon={EyeSlash} size={40} color="textSecondary" />
        <Text color="textSecondary">{t('code.covered')}</Text>
      </View>
    );
  }
  if (!token) {
    return (
      <SkeletonGroup>
        <SkeletonCard height={height} />
      </SkeletonGroup>
    );
  }
  return (
    <View
      className="items-center justify-center rounded-card border border-border bg-qr-background"
      style={{ height }}
    >
      <TokenQrCode key={token.id} value={token.token} size={Math.round(height * CODE_SHARE)} />
    </View>
  );
}

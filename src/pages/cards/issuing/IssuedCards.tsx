import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { IconSquare } from '../../../components/IconSquare';
import { Text } from '../../../components/Text';
import { formatCardNumber } from '../../../domain/cardNumber';
import type { IssuedCardBatch } from '../../../services/cards';
import { useTheme } from '../../../theme/ThemeProvider';
import { ShareButtons } from './ShareButtons';

function CardLabel({ cardNumber }: { cardNumber: string }) {
  const { t } = useTranslation('cards');
  const { colors } = useTheme();
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('issue.qrCode')}
        className="rounded-button border border-border bg-qr-background p-5"
      >
        <QRCode
          value={cardNumber}
          size={132}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <Text
        variant="section"
        tabular
        selectable
        className="text-center"
        style={{ letterSpacing: 1.5 }}
      >
        {formatCardNumber(cardNumber)}
      </Text>
    </>
  );
}

/** The content of a card or sheet that hands over a new batch, whose numbers are shown once. */
export function IssuedCards({ batch }: { batch: IssuedCardBatch }) {
  const { t } = useTranslation('cards');
  const [firstCard] = batch.items;
  const cardCount = batch.items.length;

  return (
    <>
      <View className="items-center gap-3 py-2">
        {firstCard && cardCount === 1 ? (
          <CardLabel cardNumber={firstCard.number} />
        ) : (
          <>
            <IconSquare icon={Cards} tone="success" size={76} />
            <Text variant="heading" className="text-center">
              {t('issue.ready', { count: cardCount })}
            </Text>
          </>
        )}
        <Text variant="secondary" className="text-center">
          {t('issue.secret')}
        </Text>
      </View>
      <ShareButtons getBatch={() => batch} />
    </>
  );
}

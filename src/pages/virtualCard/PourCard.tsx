import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import type { CardTokenStatus } from '../../services/cardTokens';
import { FillingGlass } from './FillingGlass';

interface PourCardProps {
  authorisation: Schemas['TokenAuthorisation'];
  currency: string;
  onDismiss: () => void;
}

/** The volume that fills the drawn glass. */
const GLASS_VOLUME_ML = 380;
const MIN_FILL_LEVEL = 0.12;
const MAX_FILL_LEVEL = 0.96;

/** A pour from its authorisation until its report. The tap sends no volume before that. */
export function PouringCard(props: PourCardProps & { status: CardTokenStatus['status'] }) {
  const { authorisation, currency, status, onDismiss } = props;
  const { product, tapNumber, pricePer100mlMinor, maxVolumeMl } = authorisation;
  const { t } = useTranslation('virtualCard');
  const format = useFormat();
  const isPouring = status === 'pouring';
  useAnnouncement(
    isPouring
      ? t('pour.pouringAnnouncement', { product: product.name, number: tapNumber })
      : t('pour.unreported'),
  );

  return (
    <Surface className="pt-6">
      <FillingGlass color={product.color} fillLevel={0.6} durationMs={12_000} />
      <View>
        <Text variant={isPouring ? 'amount' : 'heading'} className="text-center">
          {isPouring ? t('pour.pouring') : t('pour.unreported')}
        </Text>
        <ProductLine product={product} />
      </View>
      {isPouring ? (
        <View className="flex-row flex-wrap gap-2.5">
          <Figure label={t('pour.price')} value={format.money(pricePer100mlMinor, currency)} />
          <Figure label={t('pour.maxVolume')} value={format.millilitres(maxVolumeMl)} />
        </View>
      ) : (
        <Notice tone="neutral" message={t('pour.unreportedMessage')} />
      )}
      <Button
        variant="secondary"
        icon={ScanBarcode}
        label={t('pour.showCode')}
        onPress={onDismiss}
      />
    </Surface>
  );
}

export function ReceiptCard(props: PourCardProps & { pour: Schemas['TokenPour'] }) {
  const { authorisation, currency, pour, onDismiss } = props;
  const { product } = authorisation;
  const { t } = useTranslation('virtualCard');
  const format = useFormat();
  const cost = format.money(pour.costMinor, currency);
  const balance = format.money(pour.balanceMinor, currency);
  const volume = format.millilitres(pour.volumeMl);
  const fillLevel = Math.max(pour.volumeMl / GLASS_VOLUME_ML, MIN_FILL_LEVEL);
  useAnnouncement(t('pour.receiptAnnouncement', { volume, product: product.name, cost, balance }));

  return (
    <Surface className="pt-6">
      <FillingGlass
        color={product.color}
        fillLevel={Math.min(fillLevel, MAX_FILL_LEVEL)}
        durationMs={1_100}
      />
      <View>
        <Text variant="amount" className="text-center">
          {format.number(pour.volumeMl)}
          <Text variant="section"> ml</Text>
        </Text>
        <ProductLine product={product} />
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Figure label={t('pour.cost')} value={cost} />
        <Figure label={t('pour.balance')} value={balance} />
      </View>
      {pour.unbilledMl > 0 && (
        <Notice
          tone="neutral"
          message={t('pour.unbilled', { volume: format.millilitres(pour.unbilledMl) })}
        />
      )}
      <Button icon={ScanBarcode} label={t('pour.another')} onPress={onDismiss} />
    </Surface>
  );
}

function ProductLine({ product }: { product: Schemas['ProductSummary'] }) {
  const format = useFormat();
  return (
    <Text color="textSecondary" className="text-center">
      {product.name} · {format.abv(product.abv)}
    </Text>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="min-w-[45%] grow items-center rounded-button bg-field px-2 py-3"
    >
      <Text variant="secondary">{label}</Text>
      <Text variant="section" tabular>
        {value}
      </Text>
    </View>
  );
}

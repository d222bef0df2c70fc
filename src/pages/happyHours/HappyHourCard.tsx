import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { IconSquare } from '../../components/IconSquare';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { HappyHour } from '../../services/happyHours';
import { getWeekdayDate, WEEKDAYS } from './schedule';

function WeekdayStrip({ weekdays }: { weekdays: number[] }) {
  const format = useFormat();
  const label = weekdays
    .map((weekday) => format.datePattern(getWeekdayDate(weekday), 'EEEE'))
    .join(', ');
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1">
      {WEEKDAYS.map((weekday) => {
        const isIncluded = weekdays.includes(weekday);
        return (
          <View
            key={weekday}
            className={`flex-1 items-center rounded-[10px] py-1.5 ${isIncluded ? 'bg-primary' : 'bg-field'}`}
          >
            <Text
              variant="caption"
              color={isIncluded ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {format.datePattern(getWeekdayDate(weekday), 'EEE')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface HappyHourCardProps {
  happyHour: HappyHour;
  onDelete: () => void;
}

export function HappyHourCard({ happyHour, onDelete }: HappyHourCardProps) {
  const { t } = useTranslation('happyHours');
  const navigation = useAppNavigation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { name, productIds, startTime, endTime } = happyHour;
  const products = productIds ? t('productCount', { count: productIds.length }) : t('allProducts');

  return (
    <View>
      <PressableScale
        onPress={() => navigation.navigate('HappyHourForm', { happyHourId: happyHour.id })}
        className="gap-3 rounded-card bg-surface p-4"
      >
        <View className={isLargeText ? 'gap-3' : 'flex-row items-center gap-3 pr-8'}>
          <IconSquare size={56}>
            <Text variant="rowTitle" color="accentText" maxFontSizeMultiplier={1.1}>
              {format.number(-happyHour.discountPercent)}%
            </Text>
          </IconSquare>
          <View className={isLargeText ? '' : 'flex-1'}>
            <Text variant="section" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="label" tabular>{`${startTime}–${endTime}`}</Text>
            <Text variant="secondary">{products}</Text>
          </View>
        </View>
        <WeekdayStrip weekdays={happyHour.weekdays} />
        {happyHour.activeUntil && (
          <View className="flex-row">
            <Badge tone="success" icon={Clock} label={t('onNow', { time: endTime })} />
          </View>
        )}
      </PressableScale>
      <View className="absolute right-1.5 top-[22px]">
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('delete.action', { name })}
          write
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

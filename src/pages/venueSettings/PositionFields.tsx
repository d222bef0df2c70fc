import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/form/fields';
import { Notice } from '../../components/Notice';
import { useDevice } from '../../device/DeviceContext';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { VenueSettingsForm } from './useVenueSettingsForm';

export function PositionFields({ form }: { form: VenueSettingsForm }) {
  const { t } = useTranslation(['venueSettings', 'common']);
  const device = useDevice();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const [failure, setFailure] = useState<'denied' | 'unavailable'>();

  async function fillCurrentPosition() {
    setFailure(undefined);
    const result = await device.location.getPosition();
    if (result.status !== 'located') {
      return setFailure(['denied', 'blocked'].includes(result.status) ? 'denied' : 'unavailable');
    }
    const { lat, lng } = result.position;
    await form.setValues((values) => ({
      ...values,
      lat: format.numberInput(lat),
      lng: format.numberInput(lng),
    }));
    device.playHaptic('success');
  }

  return (
    <>
      <View className={isLargeText ? 'gap-3' : 'flex-row gap-2.5'}>
        {(['lat', 'lng'] as const).map((name) => (
          <View key={name} className={isLargeText ? '' : 'flex-1'}>
            <FormNumberField form={form} name={name} kind="signed" label={t(`position.${name}`)} />
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        size="small"
        icon={Gps}
        label={t('position.useCurrent')}
        onPress={fillCurrentPosition}
      />
      {failure && <Notice tone="danger" message={t(`position.${failure}`)} />}
      {failure === 'denied' && (
        <Button
          variant="text"
          size="small"
          label={t('common:actions.openSettings')}
          onPress={device.openSettings}
        />
      )}
    </>
  );
}

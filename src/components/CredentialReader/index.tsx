import { useIsFocused } from '@react-navigation/native';
import Keyboard from 'iconsax-react-nativejs/dist/esm/Keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import { useIsAppActive } from '../../device/useIsAppActive';
import { Button } from '../Button';
import { CameraSection } from './CameraSection';
import { CardNumberSheet } from './CardNumberSheet';
import { NfcControls, NfcPrompt } from './NfcControls';
import { useNfcReader } from './useNfcReader';

type CredentialType = 'qr' | 'nfc' | 'number';

interface CredentialReaderProps {
  onCredential: (credential: { type: CredentialType; value: string }) => void;
  /** Ignores codes and disables the buttons, such as while a credential is being looked up. */
  paused?: boolean;
  /** Hides NFC and typing, for a customer's code. */
  qrOnly?: boolean;
  /** Replaces the instruction under the viewfinder. */
  hint?: string;
}

/** Reads a card by its QR code, its NFC tag or its typed number. */
export function CredentialReader({
  onCredential,
  paused = false,
  qrOnly = false,
  hint,
}: CredentialReaderProps) {
  const { t } = useTranslation('device');
  const { playHaptic } = useDevice();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTyping, setIsTyping] = useState(false);
  const nfcReader = useNfcReader((uid) => reportCredential('nfc', uid), isFocused);

  function reportCredential(type: CredentialType, value: string) {
    playHaptic('selection');
    onCredential({ type, value });
  }

  // The prompt replaces the viewfinder, because some phones disable NFC while the camera is on.
  if (nfcReader.readState === 'reading') return <NfcPrompt />;

  return (
    <View className="gap-2.5">
      <CameraSection
        isActive={isFocused && isAppActive && !isTyping}
        isPaused={paused}
        canTypeNumber={!qrOnly}
        hint={hint}
        onCode={(value) => reportCredential('qr', value)}
      />
      {!qrOnly && (
        <>
          <Button
            label={t('cardNumber.open')}
            icon={Keyboard}
            variant="surface"
            disabled={paused}
            onPress={() => setIsTyping(true)}
          />
          <NfcControls reader={nfcReader} disabled={paused} />
          <CardNumberSheet
            visible={isTyping}
            onClose={() => setIsTyping(false)}
            onSubmit={(cardNumber) => reportCredential('number', cardNumber)}
          />
        </>
      )}
    </View>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import { closeAuthSession } from '../../src/api/authSession';
import { Chip } from '../../src/components/Chip';
import { PressableScale } from '../../src/components/PressableScale';
import { Sheet } from '../../src/components/sheets/Sheet';
import { Text } from '../../src/components/Text';
import { useFeedback } from '../../src/hooks/useFeedback';
import { startSession } from '../../src/services/authSession';
import type { DevTools } from './devTools';
import { PourControl } from './PourControl';

/** A handle at the screen's edge, which opens the test logins and the station simulator. */
export function DevPanel({ tools }: { tools: DevTools }) {
  const [isOpen, setIsOpen] = useState(false);
  const { showError } = useFeedback();
  const close = () => setIsOpen(false);

  async function switchUser(email: string) {
    close();
    const tokens = await tools.signIn(email);
    await closeAuthSession();
    await startSession(tokens);
  }

  return (
    <>
      <View className="absolute right-0 top-1/2">
        <PressableScale
          aria-label="Dev"
          onPress={() => setIsOpen(true)}
          className="h-14 w-5 items-center justify-center rounded-l-icon bg-inverse"
        >
          <Text variant="caption" color="onInverse" className="text-center">
            {'D\ne\nv'}
          </Text>
        </PressableScale>
      </View>
      <Sheet visible={isOpen} onClose={close} title="Development tools">
        <Text variant="section">Sign in as</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {tools.logins.map(({ label, email }) => (
            <Chip
              key={email}
              label={label}
              onSurface
              onPress={() => void switchUser(email).catch(showError)}
            />
          ))}
        </View>
        <Text variant="section">Pour at a tap</Text>
        <PourControl tools={tools} onStart={close} />
      </Sheet>
    </>
  );
}

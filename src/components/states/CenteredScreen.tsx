import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { ScreenBackground } from '../ScreenBackground';

/** A screen outside the navigator, with its content in the middle. */
export function CenteredScreen({ children }: PropsWithChildren) {
  return (
    <ScreenBackground>
      <ScrollView contentContainerClassName="grow justify-center gap-3 px-gutter py-16">
        {children}
      </ScrollView>
    </ScreenBackground>
  );
}

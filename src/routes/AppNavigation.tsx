import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo } from 'react';

import { SheetQueueProvider } from '../components/sheets/SheetQueueProvider';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeProvider';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';
import { SessionGate } from './SessionGate';

export interface AppNavigationProps {
  initialNavigationState?: InitialState;
}

const DOCUMENT_TITLE = { formatter: () => 'Halba' };

export function AppNavigation({ initialNavigationState }: AppNavigationProps) {
  const { scheme } = useTheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  return (
    <SheetQueueProvider>
      <SessionGate>
        <NavigationContainer
          ref={navigationRef}
          initialState={initialNavigationState}
          theme={theme}
          documentTitle={DOCUMENT_TITLE}
        >
          <RootNavigator />
        </NavigationContainer>
      </SessionGate>
    </SheetQueueProvider>
  );
}

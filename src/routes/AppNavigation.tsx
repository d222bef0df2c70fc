import {
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type Ref } from 'react';

import { SheetQueueProvider } from '../components/sheets/SheetQueueProvider';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';
import { SessionGate } from './SessionGate';

export interface AppNavigationProps {
  navigationRef?: Ref<NavigationContainerRef<ReactNavigation.RootParamList>>;
  initialNavigationState?: InitialState;
}

const DOCUMENT_TITLE = { formatter: () => 'Halba' };

export function AppNavigation({ navigationRef, initialNavigationState }: AppNavigationProps) {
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

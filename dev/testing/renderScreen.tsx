import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { queryClient } from '../../src/api/queryClient';
import { SheetQueueProvider } from '../../src/components/sheets/SheetQueueProvider';
import { ToastHost } from '../../src/components/ToastHost';
import { DeviceProvider } from '../../src/device/DeviceContext';
import { navigationRef } from '../../src/routes/navigationRef';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { createFakeDevice } from '../fakeDevice';
import { advanceTime } from './renderApp';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Renders a shared component as the pushed route `Subject`, without a session or an API. */
export async function renderScreen(Subject: ComponentType) {
  const device = createFakeDevice();
  queryClient.clear();
  onlineManager.setOnline(true);
  render(
    <DeviceProvider device={device}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider scheme="light">
          <SheetQueueProvider>
            <NavigationContainer
              ref={navigationRef}
              initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject' }] }}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Previous" component={EmptyScreen} />
                <Stack.Screen name="Subject" component={Subject} />
              </Stack.Navigator>
            </NavigationContainer>
          </SheetQueueProvider>
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </DeviceProvider>,
  );
  await advanceTime(1);
  return { device, getRouteName: () => navigationRef.getCurrentRoute()?.name };
}

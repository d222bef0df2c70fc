import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside the navigator. A tab is `navigate('Tabs', { screen: name })`. */
export const navigationRef = createNavigationContainerRef<ReactNavigation.RootParamList>();

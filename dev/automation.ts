/** Controls that `npm run screenshots` calls from the browser. */

import { CommonActions } from '@react-navigation/native';

import {
  appearanceSelected,
  languageSelected,
  type Preferences,
} from '../src/redux/preferencesSlice';
import { store } from '../src/redux/store';
import { navigationRef } from '../src/routes/navigationRef';

const automation = {
  /** Opens a stack route or a tab. Returns false while navigation is not ready. */
  openRoute(name: string, params?: object): boolean {
    if (!navigationRef.isReady()) return false;
    const isStackRoute = navigationRef.getRootState()?.routeNames.includes(name);
    navigationRef.dispatch(
      isStackRoute
        ? CommonActions.navigate(name, params)
        : CommonActions.navigate('Tabs', { screen: name }),
    );
    return true;
  },
  setPreferences({ language, appearance }: Preferences): void {
    store.dispatch(languageSelected(language));
    store.dispatch(appearanceSelected(appearance));
  },
};

declare global {
  var halbaDev: typeof automation;
}

globalThis.halbaDev = automation;

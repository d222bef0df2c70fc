import type { Network } from '../../src/device/types';
import { type FakeDeviceControls, IS_BROWSER } from './state';

export function createFakeNetwork(controls: FakeDeviceControls): Network {
  return {
    subscribe(listener) {
      const emitState = () =>
        listener(controls.options.isOnline && (!IS_BROWSER || navigator.onLine));
      const browserEvents = IS_BROWSER ? ['online', 'offline'] : [];
      controls.optionListeners.add(emitState);
      browserEvents.forEach((name) => window.addEventListener(name, emitState));
      emitState();
      return () => {
        controls.optionListeners.delete(emitState);
        browserEvents.forEach((name) => window.removeEventListener(name, emitState));
      };
    },
  };
}

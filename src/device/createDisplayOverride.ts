import type { DisplayOverride } from './types';

interface DisplaySwitch {
  enable(): Promise<void>;
  disable(): Promise<void>;
}

/**
 * Counts the holders of a display setting and runs `enable` and `disable` strictly in sequence, so
 * that the setting ends in the last requested state however quickly it is toggled.
 */
export function createDisplayOverride({ enable, disable }: DisplaySwitch): DisplayOverride {
  const holders = new Set<symbol>();
  let isEnabled = false;
  let queue = Promise.resolve();

  async function applyState() {
    const shouldEnable = holders.size > 0;
    if (shouldEnable === isEnabled) return;
    await (shouldEnable ? enable() : disable());
    isEnabled = shouldEnable;
  }

  function scheduleUpdate() {
    queue = queue
      .then(applyState)
      .catch((error: unknown) => console.warn('Failed to change a display setting', error));
  }

  return {
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      scheduleUpdate();
      return () => {
        holders.delete(holder);
        scheduleUpdate();
      };
    },
  };
}

import { createContext, type PropsWithChildren, useContext } from 'react';

import type { Device } from './types';

const DeviceContext = createContext<Device | null>(null);

export function DeviceProvider({ device, children }: PropsWithChildren<{ device: Device }>) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice must be called inside a DeviceProvider');
  return device;
}

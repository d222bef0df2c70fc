import type { ReactNode } from 'react';

import type { IconComponent } from './Icon';

/** One choice of a segmented control, a choice group or an option sheet. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  /** Drawn instead of `icon` in an option sheet. */
  leading?: ReactNode;
}

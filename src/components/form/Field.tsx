import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
}

export function FieldMessage({ label, hint, error }: FieldProps) {
  useAnnouncement(error && `${label}: ${error}`);
  if (error) {
    return (
      <Text variant="label" color="danger" role="alert">
        {error}
      </Text>
    );
  }
  return hint ? <Text variant="secondary">{hint}</Text> : null;
}

/** The label above a control and the hint or error below it. The control repeats the label. */
export function Field({ children, ...props }: PropsWithChildren<FieldProps>) {
  return (
    <View className="gap-1.5">
      <Text variant="label" color="textSecondary">
        {props.label}
      </Text>
      {children}
      <FieldMessage {...props} />
    </View>
  );
}

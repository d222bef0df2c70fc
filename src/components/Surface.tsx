import { View, type ViewProps } from 'react-native';

/** A borderless card with padding and a gap between its children. */
export function Surface({ className = '', ...props }: ViewProps) {
  return <View className={`gap-3 rounded-card bg-surface p-4 ${className}`} {...props} />;
}

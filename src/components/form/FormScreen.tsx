import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { FormControls } from '../../hooks/useForm';
import { Screen, type ScreenProps } from '../Screen';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps extends Omit<ScreenProps, 'scroll' | 'onRefresh' | 'footer'> {
  form: FormControls;
  submitLabel: string;
}

/**
 * A screen whose submit button stays above the keyboard, and which asks before any way of leaving
 * discards typed input.
 */
export function FormScreen({
  form,
  submitLabel,

  children,
  ...screen
}: FormScreenProps) {
  const navigation = useNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const blockedAction = useRef<NavigationAction>(undefined);

  usePreventRemove(form.dirty, ({ data }) => {
    if (!form.hasUnsavedInput()) return navigation.dispatch(data.action);
    blockedAction.current = data.action;
    setIsConfirmingDiscard(true);
  });

  return (
    <Screen {...screen} footer={<SubmitButton form={form} label={submitLabel} />}>
      {children}
      <DiscardSheet
        visible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={() => blockedAction.current && navigation.dispatch(blockedAction.current)}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { bindText, type BindingProps } from '../../../components/form/binding';
import { FieldMessage } from '../../../components/form/Field';
import { TextInput } from '../../../components/form/TextInput';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useMembership } from '../../../hooks/useMembership';
import { typography } from '../../../theme/typography';

const AMOUNT_STYLE = { ...typography.amount, fontSize: 44, lineHeight: 56 };

/** The main amount of a sheet, centred and large. `hint` is shown while there is no error. */
export function LargeAmountField<Values extends { amountMinor: string }>({
  form,
  hint,
}: Pick<BindingProps<Values>, 'form'> & { hint: string }) {
  const { t } = useTranslation('cards');
  const { venue } = useMembership();
  const placeholder = useFormat().amountInput(0);
  const { error, ...input } = bindText({ form, name: 'amountMinor' });

  return (
    <View className="items-center gap-1 pb-1">
      <View className="max-w-full flex-row items-baseline gap-1">
        <View className="shrink border-b-2 border-border">
          {/* An invisible copy of the text gives the input its width. */}
          <Text
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            className="min-w-16 px-1.5 opacity-0"
            style={AMOUNT_STYLE}
          >
            {input.value || placeholder}
          </Text>
          <TextInput
            {...input}
            aria-label={t('amount')}
            placeholder={placeholder}
            keyboardType="decimal-pad"
            maxLength={12}
            selectTextOnFocus
            allowFontScaling={false}
            style={[
              StyleSheet.absoluteFill,
              AMOUNT_STYLE,
              { lineHeight: undefined, padding: 0, textAlign: 'center' },
            ]}
          />
        </View>
        <Text variant="section">{venue.currency}</Text>
      </View>
      <FieldMessage label={t('amount')} hint={hint} error={error} />
    </View>
  );
}

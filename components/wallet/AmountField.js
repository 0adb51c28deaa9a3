import { StyleSheet } from 'react-native';

import { fontFamilies } from '../../styles/typography';
import { FormField } from '../ui';

const MAX_AMOUNT_LENGTH = 14;

/** The `amount` field of a form. Its value is the typed text; read it with parseCents. */
export default function AmountField({ control, validate, ...fieldProps }) {
  return (
    <FormField
      control={control}
      name="amount"
      rules={{ validate }}
      // The field shows its own dollar sign.
      format={(text) => text.replace(/^\s*(?:NZ)?\$/i, '')}
      label="Amount"
      prefix="$"
      placeholder="0.00"
      keyboardType="decimal-pad"
      returnKeyType="done"
      maxLength={MAX_AMOUNT_LENGTH}
      maxFontSizeMultiplier={1.4}
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.bold, fontSize: 28 },
});

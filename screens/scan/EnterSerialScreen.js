import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import SerialIllustration from '../../components/scan/SerialIllustration';
import { Button, ConfirmDialog, FormField, Screen } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { addSessionScan } from '../../state/scanHistory';
import { fontFamilies } from '../../styles/typography';
import { extractDigits, formatSerial, isValidSerial, SERIAL_LENGTH } from '../../utils/serials';

function validateSerial(text) {
  const digits = extractDigits(text);
  if (digits === '') return `Enter the ${SERIAL_LENGTH} digits printed under the barcode.`;
  if (digits.length !== SERIAL_LENGTH) {
    return `A ticket number has ${SERIAL_LENGTH} digits, and this has ${digits.length}.`;
  }
  return isValidSerial(digits) || 'Ticket not recognised. Check each digit for a typo.';
}

export default function EnterSerialScreen({ navigation, route }) {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { serial: formatSerial(route.params?.serial ?? '') },
  });
  const digitCount = extractDigits(useWatch({ control, name: 'serial' })).length;
  const { dialogProps, allowExit } = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit((values) => {
    const serial = extractDigits(values.serial);
    addSessionScan(serial);
    allowExit();
    navigation.replace('ScanResult', { serial });
  });

  return (
    <Screen title="Type it in" footer={<Button label="Check ticket" onPress={submit} />}>
      <FormField
        control={control}
        name="serial"
        rules={{ validate: validateSerial }}
        format={formatSerial}
        label="Ticket number"
        hint={`The ${SERIAL_LENGTH} digits printed under the barcode.`}
        counter={`${digitCount} of ${SERIAL_LENGTH}`}
        placeholder="0000 0000 0000 0000 0000"
        keyboardType="number-pad"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
        inputStyle={styles.input}
      />
      <SerialIllustration />
      <ConfirmDialog
        {...dialogProps}
        title="Discard this number?"
        message="We haven’t checked this ticket."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.semibold, fontSize: 18, fontVariant: ['tabular-nums'] },
});

import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { getServerTime } from '../../state/serverClock';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { FIELD_RULES } from '../../utils/accountFields';
import { formatDate, formatIsoDate } from '../../utils/time';
import { BottomSheet, Button, FieldError, Icon, Text, Touchable } from '../ui';

const LABEL = 'Date of birth';
const EARLIEST_DATE = '1900-01-01';
const INITIAL_DATE = '1990-01-01';

export default function BirthDateField({ control }) {
  const { Picker, isDialog } = useServices().datePicker;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'dob', rules: FIELD_RULES.dob });
  const [draftDate, setDraftDate] = useState(null);
  const displayedDate = value ? formatDate(value) : 'Choose a date';

  const closePicker = useCallback(() => setDraftDate(null), []);
  const confirmDate = useCallback(
    (date) => {
      setDraftDate(null);
      onChange(date);
    },
    [onChange],
  );

  function openPicker() {
    Keyboard.dismiss();
    setDraftDate(value || INITIAL_DATE);
  }

  const picker = draftDate !== null && (
    <Picker
      label={LABEL}
      value={draftDate}
      minimumDate={EARLIEST_DATE}
      maximumDate={formatIsoDate(getServerTime())}
      onChange={isDialog ? confirmDate : setDraftDate}
      onDismiss={closePicker}
    />
  );

  return (
    <View style={styles.field}>
      <Text variant="label">{LABEL}</Text>
      <Touchable
        aria-label={`${LABEL}: ${displayedDate}`}
        accessibilityHint={error?.message}
        onPress={openPicker}
        style={[styles.box, error && styles.invalid]}
      >
        <Icon name="calendar-blank-outline" size={20} color="dim" />
        <Text color={value ? 'text' : 'dim'} style={styles.value}>
          {displayedDate}
        </Text>
        <Icon name="chevron-down" size={22} color="dim" />
      </Touchable>
      <FieldError message={error?.message} />
      {isDialog ? (
        picker
      ) : (
        <BottomSheet
          visible={draftDate !== null}
          title={LABEL}
          onClose={closePicker}
          footer={<Button label="Done" onPress={() => confirmDate(draftDate)} />}
        >
          <View style={styles.picker}>{picker}</View>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1, fontSize: 16 },
  picker: { alignItems: 'center' },
});

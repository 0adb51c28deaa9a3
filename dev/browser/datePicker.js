import { colors, radii, sizes, spacing } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';

const INPUT_STYLE = {
  height: sizes.control,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.control,
  background: colors.card,
  color: colors.text,
  colorScheme: 'dark',
  font: `18px ${fontFamilies.regular}`,
};

function DateInput({ label, value, minimumDate, maximumDate, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}

export const browserDatePicker = { Picker: DateInput, isDialog: false };

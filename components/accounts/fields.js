import { FIELD_RULES, MIN_PASSWORD_LENGTH } from '../../utils/accountFields';
import { FormField } from '../ui';

// Each field takes FormField's props.

export function NameField(props) {
  return (
    <FormField
      name="name"
      label="Full name"
      icon="account-outline"
      hint="As it appears on your ID"
      rules={FIELD_RULES.name}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function MobileField(props) {
  return (
    <FormField
      name="mobile"
      label="Mobile number"
      icon="cellphone"
      placeholder="021 123 4567"
      rules={FIELD_RULES.mobile}
      autoComplete="tel"
      inputMode="tel"
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="Email"
      icon="email-outline"
      placeholder="name@example.com"
      rules={FIELD_RULES.email}
      autoComplete="email"
      // iOS offers saved passwords only beside a username field.
      textContentType="username"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CurrentPasswordField(props) {
  return (
    <FormField
      name="password"
      label="Password"
      icon="lock-outline"
      rules={FIELD_RULES.currentPassword}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <CurrentPasswordField
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      rules={FIELD_RULES.newPassword}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      {...props}
    />
  );
}

/** Returns the props that make a field's return key focus the field `nextFieldName`. */
export function buildNextKeyProps(form, nextFieldName) {
  return {
    control: form.control,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextFieldName),
  };
}

/** Returns the props that make a field's return key submit the form. */
export function buildSubmitKeyProps(form) {
  return { control: form.control, returnKeyType: 'go', onSubmitEditing: form.submit };
}

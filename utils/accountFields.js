import { validateBankAccountNumber } from './paymentRules';
import { removeNonDigits } from './text';

// The app checks the form of each field for a quick answer. The server has the last word, and
// INVALID_FIELD_MESSAGES words its refusals.

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 100;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MOBILE_PATTERN = /^(?:(?:00)?640?|0)?2\d{7,9}$/;
const PASSWORD_LENGTH_MESSAGE = `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;

export const INVALID_FIELD_MESSAGES = {
  name: 'Enter your name as it appears on your ID.',
  dob: 'Check your date of birth.',
  mobile: 'Enter a New Zealand mobile, like 021 123 4567.',
  email: 'Enter an email address like name@example.com.',
  password: PASSWORD_LENGTH_MESSAGE,
  newPassword: PASSWORD_LENGTH_MESSAGE,
  code: `Enter the ${RESET_CODE_LENGTH}-digit code from the email.`,
  accountName: 'Enter the name on the account.',
  accountNumber: 'That isn’t a valid account number. Check each digit.',
};

/** react-hook-form rules. */
export const FIELD_RULES = {
  name: {
    required: 'Enter your full name.',
    maxLength: { value: MAX_NAME_LENGTH, message: `Use up to ${MAX_NAME_LENGTH} characters.` },
    validate: (name) => name.trim() !== '' || 'Enter your full name.',
  },
  dob: { required: 'Choose your date of birth.' },
  mobile: {
    required: 'Enter your mobile number.',
    validate: (mobile) =>
      MOBILE_PATTERN.test(removeNonDigits(mobile)) || INVALID_FIELD_MESSAGES.mobile,
  },
  email: {
    required: 'Enter your email address.',
    validate: (email) => EMAIL_PATTERN.test(email.trim()) || INVALID_FIELD_MESSAGES.email,
  },
  currentPassword: { required: 'Enter your password.' },
  newPassword: {
    required: 'Choose a password.',
    minLength: {
      value: MIN_PASSWORD_LENGTH,
      message: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    },
    maxLength: { value: MAX_PASSWORD_LENGTH, message: PASSWORD_LENGTH_MESSAGE },
  },
  code: {
    required: INVALID_FIELD_MESSAGES.code,
    minLength: { value: RESET_CODE_LENGTH, message: INVALID_FIELD_MESSAGES.code },
  },
  acceptedTerms: { required: 'Tick the box to accept the terms.' },
  accountName: { validate: (name) => name.trim() !== '' || INVALID_FIELD_MESSAGES.accountName },
  accountNumber: { validate: validateBankAccountNumber },
};

/** "+64211234567" gives "021 123 4567". */
export function formatMobile(internationalNumber) {
  return internationalNumber.replace(/^\+64/, '0').replace(/^(\d{3})(\d{3,4})(\d{4})$/, '$1 $2 $3');
}

/** "Aroha Te Ngata" gives "AN". */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map(([firstCharacter]) => firstCharacter.toUpperCase()).join('');
}

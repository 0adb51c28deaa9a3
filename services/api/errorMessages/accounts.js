export const accountsMessages = {
  under_age: 'You must be 18 or older to open a Fantail account.',
  email_taken: 'There’s already an account with this email address.',
  invalid_credentials: 'That email and password don’t match. Check them and try again.',
  wrong_password: 'That isn’t your current password.',
  invalid_reset_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  mail_unavailable: 'We can’t send email right now. Please try again later.',
  identity_locked: 'Your name and date of birth can’t change once your ID has been sent.',
  already_verified: 'You’re already verified, so there’s no need to send your ID.',
  body_too_large: 'That’s too large to send. If it’s a photo, take a new one and try again.',
  unsupported_document: 'We couldn’t open that file. Send a JPEG or PNG photo.',
  exclusion_not_extended: 'Your self-exclusion already lasts longer than that.',
  account_not_closable: 'Your account can’t be closed yet.',
};

export const accountsMessages = { under_age: 'You must be 18 or older to create an account.' };

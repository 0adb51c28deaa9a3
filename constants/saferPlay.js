export const HELPLINE = { phoneNumber: '0800 654 655', textNumber: '8006' };

export const SELF_EXCLUSION_PERIODS = [
  { value: 1, label: '1 month' },
  { value: 6, label: '6 months' },
  { value: 12, label: '1 year' },
  { value: 60, label: '5 years' },
];

import { FIELD_RULES, formatMobile, getInitials } from '../../utils/accountFields';
import { calculateExclusionEndDate } from '../../utils/selfExclusion';

it.each(['021 123 4567', '+64 21 123 4567', '+64 (0)21 123 4567', '0064211234567', '021-123-456'])(
  'accepts the mobile %s',
  (mobile) => expect(FIELD_RULES.mobile.validate(mobile)).toBe(true),
);

it.each(['09 379 1234', '+61 412 345 678', '021 12'])('refuses the mobile %s', (mobile) => {
  expect(FIELD_RULES.mobile.validate(mobile)).toMatch(/New Zealand mobile/);
});

it.each([
  ['+64211234567', '021 123 4567'],
  ['+642112345678', '021 1234 5678'],
  ['+6421123456', '021123456'],
])('formats %s as %s', (mobile, expected) => expect(formatMobile(mobile)).toBe(expected));

it.each([
  ['Aroha Te Ngata', 'AN'],
  ['ātaahua', 'Ā'],
])('gives %s the initials %s', (name, expected) => expect(getInitials(name)).toBe(expected));

it.each([
  ['2027-01-10T11:00:00Z', 1, '2027-02-11'],
  ['2027-01-31T00:00:00Z', 1, '2027-02-28'],
  ['2027-08-31T00:00:00Z', 6, '2028-02-29'],
  ['2028-02-29T00:00:00Z', 60, '2033-02-28'],
])('ends an exclusion from %s for %i months on %s', (now, monthCount, expected) => {
  expect(calculateExclusionEndDate(now, monthCount)).toBe(expected);
});

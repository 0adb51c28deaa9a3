import { formatInteger } from './money';

/** Returns "1 line" or "1,200 lines". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export const removeNonDigits = (text) => text.replace(/\D/g, '');

/** Every store code starts with this text, whatever its version. A ticket serial never does. */
export const STORE_CODE_PREFIX = 'FANTAIL';

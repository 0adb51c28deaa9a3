/** Groups the digits of `serial` in fours, as a paper ticket prints them. */
export function formatSerial(serial) {
  return serial.replace(/(\d{4})(?=\d)/g, '$1 ');
}

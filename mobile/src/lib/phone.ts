/** A `tel:` URL for the first number in `phone`, without spacing or a "(0)" after a country code. */
export function getPhoneUrl(phone: string): string {
  const number = /\+?\d[\d\s()./–-]*/.exec(phone)?.[0] ?? '';
  const dialedNumber = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialedNumber.replace(/[^\d+]/g, '')}`;
}

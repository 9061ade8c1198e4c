const FULL =
  /^(?:0[1-9]\d{8}|\+33[1-9]\d{8}|\+(?:262|590|594|596)[1-9]\d{8}|\+508\d{6}(?:\d{3})?)$/;
const SHORT = /^(?:1[578]|1[19]\d|[13]\d{3}|11[68]\d{3})$/;

/**
 * A French or overseas number without its separators, or null when the text is
 * not one. Emergency and service numbers pass only with `short`.
 */
export function readPhone(text: string, {short = false} = {}): string | null {
  const digits = text
    .replace(/[\s.\-\u2010-\u2015\u202a-\u202e]/g, '')
    .replace(/^00/, '+')
    .replace(/^\(?(\+\d{2,3}?)\)?\(0\)/, '$1')
    .replace(/[()]/g, '')
    .replace(/^(\+(?:33|262|590|594|596))0/, '$1')
    .replace(/^\+33(?=[1-9]\d{8}$)/, '0');
  return FULL.test(digits) || (short && SHORT.test(digits)) ? digits : null;
}

/** A number from `readPhone`, spaced as the French write it. */
export function formatPhone(phone: string): string {
  const pairs = (digits: string) => digits.replace(/(\d\d)(?=\d)/g, '$1 ');
  if (phone.startsWith('+')) {
    const national = phone.slice(4);
    const lead = national.length === 9 ? `${national.slice(0, 3)} ` : '';
    return `${phone.slice(0, 4)} ${lead}${pairs(national.slice(-6))}`;
  }
  if (phone.length === 6) {
    return `${phone.slice(0, 3)} ${phone.slice(3)}`;
  }
  return phone.length === 10 ? pairs(phone) : phone;
}

/** The link that reaches a number: 114 answers text messages only. */
export function phoneLink(phone: string): string {
  return `${phone === '114' ? 'sms' : 'tel'}:${phone}`;
}

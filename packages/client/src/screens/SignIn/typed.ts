/** Finds an address or a code in what people type and paste. Null if there is none. */
import { EMAIL_CODE_LENGTH, emailSchema } from 'shared';

/** Contacts and mail apps copy direction marks and soft hyphens along with the text. */
const INVISIBLE = /\p{Cf}/gu;
/** Arabic and Persian number pads. In both, a digit's value is its last four bits. */
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ADDRESS = /\S+@\S+/g;
const NUMBER = /\d(?:[ –-]?\d)*/g;

/** Also turns full-width letters and digits into plain ones. */
const plain = (text: string): string =>
  text.normalize('NFKC').replace(INVISIBLE, '').trim();

export function readAddress(text: string): string | null {
  const address = plain(text)
    .replace(/^[^<]*<([^<]*)>$/, '$1')
    .replace(/^mailto:|[.,;]$/gi, '');
  return emailSchema.safeParse(address).data ?? null;
}

/** Takes the code in groups, or in the whole line of the mail or the console. */
export function readCode(text: string): string | null {
  const numbers = plain(text)
    .replace(ADDRESS, '')
    .replace(EASTERN_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .match(NUMBER);
  const code = numbers
    ?.map((number) => number.replace(/\D/g, ''))
    .find(({ length }) => length === EMAIL_CODE_LENGTH);
  return code ?? null;
}

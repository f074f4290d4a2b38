import { isCurrencyCode } from '@/data/currencies';

/** A currency sign with optional country letters: "€", "US$", "$CA". */
const CURRENCY_SIGN_PATTERN = /^[A-Z]{0,3}\p{Sc}[A-Z]{0,2}$/u;
/** A sign with a multiplier, as in "60K€" or "2M$". Dropping it would change the value. */
const SCALED_SIGN_PATTERN = /^([KMB]\p{Sc}|\p{Sc}[KMB])$/u;

/** Symbols written in letters, in lowercase and without periods. */
const LETTER_SYMBOLS = new Set(
  [
    'br dh fr ft kč kr ksh lei r rm rp rs s/ sfr tk tl tsh ush zł đ',
    'грн дин лв руб 元 円 원',
    'جم دأ دإ دت دج دك دم رس رع رق',
  ].flatMap((symbols) => symbols.split(' ')),
);

export function isCurrencySymbol(text: string): boolean {
  const symbol = text.replace(/[ .]/g, '');
  if (CURRENCY_SIGN_PATTERN.test(symbol)) return !SCALED_SIGN_PATTERN.test(symbol);
  return isCurrencyCode(symbol.toUpperCase()) || LETTER_SYMBOLS.has(symbol.toLowerCase());
}

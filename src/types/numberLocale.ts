/** A phone's own number settings can override the decimal separator of its language. */
export interface NumberLocale {
  languageTag: string;
  decimalSeparator: string;
}

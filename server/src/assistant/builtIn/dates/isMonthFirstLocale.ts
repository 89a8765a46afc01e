/** True if `locale` writes 4 March as 3/4. */
export function isMonthFirstLocale(locale: string | undefined): boolean {
  if (locale === undefined) return false;
  const types = new Intl.DateTimeFormat(locale)
    .formatToParts()
    .map(({type}) => type);
  return types.indexOf('month') < types.indexOf('day');
}

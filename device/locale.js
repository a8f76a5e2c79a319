/** The number format and currency of the device's region. */
import { getLocales } from 'expo-localization';

export function readLocale() {
  const [locale] = getLocales();
  return {
    currencySymbol: locale.currencySymbol || '$',
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupSeparator: locale.digitGroupingSeparator ?? ',',
  };
}

import { useMoneyFormat } from '@/context/GiftDataContext';
import { formatAmountInput, parseAmount } from '@/domain/money';

/** Returns the conversions between cents and the text of an amount field. */
export function useAmountField() {
  const moneyFormat = useMoneyFormat();
  return {
    parseText: (text) => parseAmount(text, moneyFormat),
    formatText: (cents = null) => formatAmountInput(cents, moneyFormat.decimalSeparator),
  };
}

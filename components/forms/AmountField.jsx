/** A TextField for an amount, with the currency symbol and the decimal keypad. */
import Text from '@/components/Text';
import { useMoneyFormat } from '@/context/GiftDataContext';
import TextField from './TextField';

export default function AmountField(props) {
  const { currencySymbol } = useMoneyFormat();
  const prefix = (
    <Text aria-hidden color="secondary">
      {currencySymbol}
    </Text>
  );
  return <TextField inputMode="decimal" selectTextOnFocus prefix={prefix} {...props} />;
}

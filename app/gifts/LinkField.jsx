/** A gift's link, with an Open button while it holds a web address. */
import TextField from '@/components/forms/TextField';
import IconButton from '@/components/IconButton';
import { useDevice } from '@/context/DeviceContext';
import { toWebAddress } from '@/domain/links';
import { useTask } from '@/hooks/useTask';

export default function LinkField(fieldProps) {
  const { links } = useDevice();
  const runTask = useTask();
  const address = toWebAddress(fieldProps.value);
  const openLink = () => runTask("The link didn't open", () => links.openWebAddress(address));
  return (
    <TextField
      label="Link"
      placeholder="Paste a web address"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        address && (
          <IconButton
            icon="open-outline"
            label="Open link"
            color="primary"
            fill={null}
            onPress={openLink}
          />
        )
      }
      {...fieldProps}
    />
  );
}

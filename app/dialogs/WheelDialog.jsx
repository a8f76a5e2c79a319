/** The iOS picker wheel. The choice takes effect on Done, not while the wheel turns. */
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import Button from '@/components/Button';
import { usePalette } from '@/context/PaletteContext';
import Sheet from './Sheet';

export default function WheelDialog({ title, items, initialValue, onClose }) {
  const palette = usePalette();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={title} onDismiss={() => onClose()}>
      <Picker
        accessibilityLabel={title}
        selectedValue={value}
        onValueChange={setValue}
        itemStyle={{ color: palette.text }}
      >
        {items.map((item) => (
          <Picker.Item key={item.value} {...item} />
        ))}
      </Picker>
      <Button label="Done" onPress={() => onClose(value)} />
    </Sheet>
  );
}

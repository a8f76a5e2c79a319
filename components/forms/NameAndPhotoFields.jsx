/** The top of the person and gift forms: the photo tile beside the field `name` of `form`. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Icon from '@/components/Icon';
import Photo from '@/components/Photo';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import TextField from './TextField';

const TILE_SIZE = 76;

export default function NameAndPhotoFields({ form, name, ...fieldProps }) {
  const { fill, text } = usePalette().tones.mint;
  const { photoName } = form.values;
  const { isSaving, openMenu } = form.photoPicker;
  const placeholder = (
    <>
      {isSaving ? (
        <ActivityIndicator aria-label="Saving photo" color={text} />
      ) : (
        <Icon name="camera-outline" size={26} color={text} />
      )}
      <Text variant="tab" color={text}>
        Photo
      </Text>
    </>
  );
  return (
    <View style={styles.row}>
      <Touchable
        label={photoName ? 'Change photo' : 'Add photo'}
        disabled={isSaving}
        onPress={openMenu}
        style={[styles.tile, { backgroundColor: fill }]}
      >
        {photoName && !isSaving ? (
          <Photo photoName={photoName} placeholder={placeholder} />
        ) : (
          placeholder
        )}
      </Touchable>
      <TextField style={styles.field} {...form.bindField(name)} {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.row,
  },
  field: { flex: 1 },
});

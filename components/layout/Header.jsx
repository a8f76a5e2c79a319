/** The bar at the top of a screen. `leading` defaults to Back, and `children` are the actions. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import { spacing } from '@/constants/tokens';

export default function Header({ title, titleVariant = 'section', leading, children }) {
  const navigation = useNavigation();
  const backButton = (
    <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
  );
  return (
    <View style={styles.header}>
      {leading === undefined ? backButton : leading}
      <View style={styles.title}>
        {title && (
          <Text role="heading" variant={titleVariant} numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});

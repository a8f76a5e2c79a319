/** The bottom bar. The current tab has a filled icon on a pill. */
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';

const TAB_ICONS = {
  People: 'people',
  Progress: 'checkmark-done-circle',
  Stores: 'storefront',
  Overview: 'pie-chart',
};

export default function TabBar({ state, navigation, insets }) {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: palette.background,
          borderColor: palette.border,
        },
      ]}
    >
      {state.routes.map(({ name }, index) => {
        const isCurrent = index === state.index;
        const color = isCurrent ? 'primary' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isCurrent ? palette.tones.mint.fill : palette.background },
              ]}
            >
              <Icon
                name={isCurrent ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
              />
            </View>
            <Text variant="tab" color={color}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 32,
    borderRadius: radii.pill,
  },
});

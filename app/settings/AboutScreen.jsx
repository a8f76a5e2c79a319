/** The version and the privacy statement. */
import { StyleSheet, View } from 'react-native';
import Badge from '@/components/Badge';
import GiftBox from '@/components/illustrations/GiftBox';
import Header from '@/components/layout/Header';
import Screen from '@/components/layout/Screen';
import ScrollBody from '@/components/layout/ScrollBody';
import Text from '@/components/Text';
import { spacing } from '@/constants/tokens';
import { useDevice } from '@/context/DeviceContext';

const PRIVACY_POINTS = [
  {
    icon: 'cloud-offline-outline',
    tone: 'mint',
    title: 'Nothing is collected',
    text: 'Garland has no account, ads or analytics, and never uses the network. It hands over a list only when you share, print or back it up.',
  },
  {
    icon: 'phone-portrait-outline',
    tone: 'blue',
    title: "Your phone's own backup",
    text: "An iPhone's iCloud or computer backup includes Garland's data. On Android, cloud backup is off, and a direct transfer to a new phone can carry it over.",
  },
  {
    icon: 'lock-closed-outline',
    tone: 'yellow',
    title: 'What the lock does',
    text: "The PIN keeps curious people out of the app. It doesn't encrypt your lists, shared files or backups.",
  },
];

export default function AboutScreen() {
  const { appVersion } = useDevice();
  return (
    <Screen header={<Header title="About" />}>
      <ScrollBody contentContainerStyle={styles.body}>
        <View style={styles.identity}>
          <GiftBox size={72} />
          <Text role="heading" variant="title" style={styles.name}>
            Garland
          </Text>
          <Text variant="detail" color="secondary">
            Version {appVersion}
          </Text>
        </View>
        {PRIVACY_POINTS.map(({ icon, tone, title, text }) => (
          <View key={title} style={styles.point}>
            <Badge icon={icon} tone={tone} size={44} />
            <View style={styles.pointText}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="detail" color="secondary">
                {text}
              </Text>
            </View>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xxl },
  identity: { alignItems: 'center', paddingTop: spacing.lg },
  name: { marginTop: spacing.sm },
  point: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.xs },
  pointText: { flex: 1, gap: 2 },
});

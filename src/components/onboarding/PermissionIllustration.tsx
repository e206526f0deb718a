import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { PitchIllustration } from '@/components/turf/PitchIllustration';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Stat } from '@/components/ui/Stat';
import type { PermissionKind } from '@/services/permissions/permissions';
import { intensityColors, radius, spacing } from '@/theme/tokens';
import { AppIcon } from './AppIcon';

const HEART_RATE_PATH =
  'M2 92 C14 90 16 46 28 44 S40 62 50 54 S60 20 72 24 S82 56 94 48 S106 12 118 16 S128 50 138 46 S146 88 158 88 ' +
  'S170 40 182 38 S192 56 202 46 S214 6 226 10 S238 52 250 44 S262 24 274 30 S288 58 298 54';

function HeartRateIllustration() {
  return (
    <Card>
      <View style={styles.figures}>
        <Stat label="Average" value="158" unit="bpm" />
        <Stat label="Max" value="189" unit="bpm" />
      </View>
      <Svg width="100%" height={96} viewBox="0 0 300 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="heartRateZones" x1={0} y1={1} x2={0} y2={0}>
            {intensityColors.map((color, index) => (
              <Stop key={color} offset={index / (intensityColors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path
          d={HEART_RATE_PATH}
          fill="none"
          stroke="url(#heartRateZones)"
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </Card>
  );
}

const EXAMPLE_NOTIFICATIONS = [
  { title: 'Your game is ready', body: 'See your heatmap.' },
  { title: 'Your recap is ready', body: 'See your best game.' },
];

function NotificationsIllustration() {
  return (
    <View style={styles.notifications}>
      {EXAMPLE_NOTIFICATIONS.map(({ title, body }) => (
        <Card key={title} style={styles.notification}>
          <AppIcon />
          <View style={styles.notificationTexts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="label" color="textSecondary">
              {body}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const ILLUSTRATIONS = {
  health: HeartRateIllustration,
  location: PitchIllustration,
  notifications: NotificationsIllustration,
};

/** An example of the feature that the permission enables. */
export function PermissionIllustration({ kind }: { kind: PermissionKind }) {
  const Illustration = ILLUSTRATIONS[kind];
  return (
    <View aria-hidden style={styles.container}>
      <Illustration />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  figures: { flexDirection: 'row', gap: spacing.xl },
  notifications: { gap: 12 },
  notification: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.sheet },
  notificationTexts: { flex: 1 },
});

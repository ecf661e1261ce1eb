import { Image } from 'expo-image';
import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import { radii, spacing } from '../../theme/metrics';
import { useStyles, type Theme } from '../../theme/theme';
import { useServices } from '../runtime/runtime-context';

const APP_ICON_SIZE = 88;

/** The short form of docs/privacy.md. */
const PRIVACY_STATEMENTS = [
  {
    icon: EyeOff,
    title: 'No account, ads or tracking',
    subtitle: 'We collect nothing about you, and the app has no server.',
  },
  {
    icon: Smartphone,
    title: 'Stored on this phone',
    subtitle: 'Your receivers, scenes, settings and a record of any tips.',
  },
  {
    icon: Wifi,
    title: 'What the app contacts',
    subtitle:
      'Your home network, to find and control receivers. Your music service, for album art. The app store, for tips.',
  },
  {
    icon: Share,
    title: 'Shared only by you',
    subtitle: 'A backup or a diagnostic report goes only where you send it.',
  },
];

export function AboutScreen(): ReactElement {
  const { deviceInfo } = useServices();
  const styles = useStyles(createStyles);
  return (
    <Screen header={<CompactHeader title="About" onBack={() => router.back()} />}>
      <View style={styles.identity}>
        <Image source={appIcon} accessibilityLabel="" accessible={false} style={styles.appIcon} />
        <Text role="heading" variant="heading">
          AV Remote
        </Text>
        <Text color="textSecondary">Version {deviceInfo.appVersion}</Text>
      </View>
      <ListSection header="Privacy">
        {PRIVACY_STATEMENTS.map((statement) => (
          <ListRow key={statement.title} {...statement} />
        ))}
      </ListSection>
      <ListSection
        header="Credits"
        footer="This app is independent. It isn’t made, endorsed or supported by Denon or Marantz. Denon, Marantz, HEOS, Audyssey, Dirac and Dolby are trademarks of their owners."
      >
        <ListRow
          title="Model data"
          subtitle="Thanks to the owners and authors who published what their receivers report, in denonavr, avr-remote, IPSymconDenon, ha_denonavr_plus and other projects."
          icon={Database}
        />
        <ListRow
          title="Open-source licenses"
          icon={ScrollText}
          onPress={() => router.navigate('/licenses')}
        />
      </ListSection>
    </Screen>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    identity: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
    appIcon: {
      width: APP_ICON_SIZE,
      height: APP_ICON_SIZE,
      marginBottom: spacing.gap,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
  });

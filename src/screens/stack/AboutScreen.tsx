import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { FontLicenceList } from '../../components/about/FontLicenceList';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StackHeader } from '../../components/ui/StackHeader';
import { Tag } from '../../components/ui/Tag';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';

const LOGO_SIZE = 96;

const STATEMENTS = [
  {
    icon: 'lock-closed',
    color: 'statusSuccess',
    title: 'Your data stays on this phone',
    text: 'There is no account and no tracking. Floodlit never goes online.',
  },
  {
    icon: 'cloud-done',
    color: 'focusAccent',
    title: 'Part of your phone’s backup',
    text: 'If your phone backs up to iCloud or Google, your Floodlit data is included. You can also save a backup file in Settings.',
  },
  {
    icon: 'medkit',
    color: 'statusWarning',
    title: 'Listen to your body',
    text: 'The routines are general guidance. They make no claim to prevent injury or improve performance. If anything hurts, stop and rest.',
  },
] as const;

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="About" />} glowColor="accentFill">
      <View style={[commonStyles.centered, styles.identity]}>
        <Image
          aria-hidden
          alt=""
          source={require('../../../assets/logo.png')}
          style={styles.logo}
        />
        <AppText variant="display">Floodlit</AppText>
        <Tag text={`Version ${version}`} color="accentText" />
        <AppText color="mutedText" isCentered>
          Your matchday companion: plan, warm up and focus before the match, and learn from it
          after.
        </AppText>
      </View>
      {STATEMENTS.map(({ icon, color, title, text }) => (
        <Card key={title}>
          <ListRow title={title} leading={<IconTile icon={icon} color={color} />} subtitle={text} />
        </Card>
      ))}
      <SectionLabel text="Font licences" />
      <FontLicenceList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.sm, paddingVertical: spacing.sm },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
});

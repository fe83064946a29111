import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';

type Props = {
  artwork: ReactNode;
  title: string;
  message: string;
  actionLabel: string;
  actionIcon?: IconName;
  onAction: () => void;
};

export function EmptyState(props: Props): ReactElement {
  const { artwork, title, message, actionLabel, actionIcon, onAction } = props;
  return (
    <Card style={styles.card}>
      {artwork}
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="mutedText" isCentered>
          {message}
        </AppText>
      </View>
      <Button label={actionLabel} icon={actionIcon} onPress={onAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.hero },
  text: { gap: spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ACTIVITY_ICONS } from '../ui/activityIcons';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

type Props = {
  activity: keyof typeof ACTIVITY_ICONS;
  label: string;
  /** Makes the tile the larger kind, with `label` as a heading. */
  caption?: string;
  onPress: () => void;
};

/** A shortcut for a wrapping row. Tiles are equally wide until large text makes the row wrap. */
export function ActivityTile({ activity, label, caption, onPress }: Props): ReactElement {
  const isLarge = caption !== undefined;
  return (
    <TouchableCard
      label={isLarge ? `${label}, ${caption}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile {...ACTIVITY_ICONS[activity]} />
      <AppText
        variant={isLarge ? 'heading' : 'captionBold'}
        isCentered
        style={[styles.label, isLarge && styles.largeLabel]}
      >
        {label}
      </AppText>
      {isLarge && (
        <AppText variant="caption" color="mutedText" isCentered>
          {caption}
        </AppText>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.md },
  // The minimum widths fit four and three tiles on a 320-point screen.
  label: { minWidth: 63, marginTop: spacing.sm, fontSize: 12 },
  largeLabel: { minWidth: 87, fontSize: 22 },
});

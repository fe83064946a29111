import { StyleSheet } from 'react-native';
import { sizes, spacing } from './metrics';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  /** Children of equal height, side by side. */
  columns: { flexDirection: 'row', gap: spacing.md },
  spaceBetween: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stack: { gap: spacing.md },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** The content of a screen's scroll view or list. */
  screenContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: spacing.xl,
  },
});

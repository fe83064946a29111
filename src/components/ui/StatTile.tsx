import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from './AppText';
import { Card } from './Card';

// Above this scale, a label such as "READINESS" breaks in a half-width tile on a small phone.
const MAX_TILE_TEXT_SCALE = 1.3;

type Props = {
  label: string;
  value: string;
  /** The top of the scale, shown as "/ 10". */
  maximum?: number;
  /** What the value is based on, such as "3 matches". */
  caption?: string;
  color?: ColorName;
  /** Keeps the figures of neighbouring tiles level when one label wraps. */
  isBottomAligned?: boolean;
};

/** Its accessible name reads "Form: 70 out of 100, 2 matches". */
export function StatTile({
  label,
  value,
  maximum,
  caption,
  color,
  isBottomAligned,
}: Props): ReactElement {
  const spokenValue = maximum === undefined ? value : `${value} out of ${maximum}`;
  const accessibleName = [`${label}: ${spokenValue}`, caption].filter(Boolean).join(', ');
  return (
    <Card accessible role="img" aria-label={accessibleName} style={styles.tile}>
      <AppText
        variant="label"
        color="mutedText"
        style={isBottomAligned && styles.growingLabel}
        maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}
      >
        {label}
      </AppText>
      <AppText variant="figure" color={color}>
        {value}
        {maximum !== undefined && (
          <AppText variant="figureSmall" color="mutedText" style={styles.maximum}>
            {` / ${maximum}`}
          </AppText>
        )}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  growingLabel: { flexGrow: 1 },
  maximum: { fontSize: 18 },
});

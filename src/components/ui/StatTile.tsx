import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from './AppText';
import { Card } from './Card';

type Props = {
  label: string;
  value: string;
  /** The top of the scale, shown as "/ 10". */
  maximum?: number;
  /** What the value rests on, such as "3 matches". */
  caption?: string;
  color?: ColorName;
};

/** Its accessible name reads "Form: 70 out of 100, 2 matches". */
export function StatTile({ label, value, maximum, caption, color }: Props): ReactElement {
  const spokenValue = maximum === undefined ? value : `${value} out of ${maximum}`;
  const accessibleName = [`${label}: ${spokenValue}`, caption].filter(Boolean).join(', ');
  return (
    <Card accessible role="img" aria-label={accessibleName} style={styles.tile}>
      <AppText variant="label" color="mutedText">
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
        <AppText variant="caption" color="mutedText">
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 }, maximum: { fontSize: 18 } });

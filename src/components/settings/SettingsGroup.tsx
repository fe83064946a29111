import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';

type Props = { title: string; note?: string; children: ReactNode };

/** A titled card of rows with a hairline between them, and a note below. */
export function SettingsGroup({ title, note, children }: Props): ReactElement {
  return (
    <>
      <SectionLabel text={title} />
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note !== undefined && (
        <AppText variant="caption" color="mutedText">
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  divider: { height: 1, marginLeft: sizes.iconTile + spacing.md, backgroundColor: colors.divider },
});

import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';

type Props = { title: string; children: ReactNode };

/** A titled card of rows with a hairline between them. */
export function SettingsGroup({ title, children }: Props): ReactElement {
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
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  divider: { height: 1, marginLeft: sizes.iconTile + spacing.md, backgroundColor: colors.divider },
});

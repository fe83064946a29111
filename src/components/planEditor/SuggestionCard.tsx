import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const PREVIEW_LINE_COUNT = 3;

type Props = { overline: string; text: string; actionName: string; onUse: () => void };

/** Offers an earlier value in one tap, and disappears once it is used. */
export function SuggestionCard({ overline, text, actionName, onUse }: Props): ReactElement | null {
  const [isUsed, setIsUsed] = useState(false);
  if (isUsed) return null;
  return (
    <Card tint="statusWarning" style={[commonStyles.wrap, styles.card]}>
      <View style={styles.text}>
        <AppText variant="label" color="statusWarning">
          {overline}
        </AppText>
        <AppText numberOfLines={PREVIEW_LINE_COUNT}>{text}</AppText>
      </View>
      <Button
        label="Use"
        accessibleName={actionName}
        variant="secondary"
        size="small"
        onPress={() => {
          setIsUsed(true);
          onUse();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.md, paddingRight: spacing.md },
  text: { flexGrow: 1, flexBasis: '60%', gap: 2 },
});

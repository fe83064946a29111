import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type FinalScore, MAX_TEAM_GOALS } from '../../domain/journal';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { formatFinalScore } from '../../utils/formatJournalEntry';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

const TEAMS = [
  { name: 'goalsFor', label: 'Us' },
  { name: 'goalsAgainst', label: 'Them' },
] as const;

type Props = { value: FinalScore | null; onChange: (score: FinalScore | null) => void };

export function FinalScorePicker({ value, onChange }: Props): ReactElement {
  const result = value ? formatFinalScore(value) : undefined;
  useAnnouncement(result);

  if (!value) {
    return (
      <Field label="Final score" hint="Optional">
        <Button
          label="Add final score"
          variant="secondary"
          size="small"
          icon="add"
          onPress={() => onChange({ goalsFor: 0, goalsAgainst: 0 })}
        />
      </Field>
    );
  }

  const setGoals = (name: keyof FinalScore, goalCount: number): void =>
    onChange({ ...value, [name]: Math.min(Math.max(goalCount, 0), MAX_TEAM_GOALS) });

  return (
    <Field label="Final score" hint={result}>
      <View style={commonStyles.columns}>
        {TEAMS.map(({ name, label }) => (
          <Card key={name} style={styles.team}>
            <AppText variant="label" color="mutedText" isCentered>
              {label}
            </AppText>
            <View style={styles.stepper}>
              <IconButton
                label={`${label}: one goal fewer`}
                icon="remove-circle-outline"
                color="mutedText"
                onPress={() => setGoals(name, value[name] - 1)}
              />
              <AppText variant="figure">{value[name]}</AppText>
              <IconButton
                label={`${label}: one goal more`}
                icon="add-circle"
                color="accentText"
                onPress={() => setGoals(name, value[name] + 1)}
              />
            </View>
          </Card>
        ))}
      </View>
      <Button label="Remove score" variant="plain" size="small" onPress={() => onChange(null)} />
    </Field>
  );
}

const styles = StyleSheet.create({
  team: { flex: 1, paddingHorizontal: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});

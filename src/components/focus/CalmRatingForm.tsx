import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ONE_TO_TEN } from '../../domain/fields';
import type { FocusSession } from '../../domain/focus';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { ScalePicker } from '../ui/ScalePicker';

export type CalmRatings = Pick<FocusSession, 'calmBefore' | 'calmAfter'>;

const RATING_FIELDS = [
  { name: 'calmBefore', label: 'Calm before' },
  { name: 'calmAfter', label: 'Calm now' },
] as const;

type Props = { ratings: CalmRatings; onChange: (ratings: CalmRatings) => void };

export function CalmRatingForm({ ratings, onChange }: Props): ReactElement {
  return (
    <View style={styles.form}>
      <View style={styles.title}>
        <AppText variant="label" color="focusAccent" isCentered>
          Six breaths done
        </AppText>
        <AppText role="heading" variant="display" isCentered>
          How calm?
        </AppText>
        <AppText color="mutedText" isCentered>
          Rate both. 1 is on edge, 10 is settled.
        </AppText>
      </View>
      {RATING_FIELDS.map(({ name, label }) => (
        <Field key={name} label={label}>
          <ScalePicker
            label={label}
            options={ONE_TO_TEN}
            value={ratings[name] ?? undefined}
            onChange={(rating) => onChange({ ...ratings, [name]: rating })}
          />
        </Field>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  title: { gap: 2 },
});

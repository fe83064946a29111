import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CurrentForm } from '../../hooks/useCurrentForm';
import { commonStyles } from '../../theme/commonStyles';
import { formatRelativeDay } from '../../utils/formatDate';
import { formatCount, formatScore } from '../../utils/formatText';
import { StatTile } from '../ui/StatTile';

function formatFormBasis({ recentEntries, focusScore, penaltyReadiness }: CurrentForm): string {
  const sources = [
    recentEntries.length > 0 && formatCount(recentEntries.length, 'match', 'matches'),
    focusScore !== null && 'focus',
    penaltyReadiness !== null && 'penalties',
  ].filter(Boolean);
  return sources.length > 0 ? `From ${sources.join(', ')}` : 'Nothing logged yet';
}

export function FormTiles({ form, now }: { form: CurrentForm; now: Date }): ReactElement {
  const lastEntry = form.recentEntries.at(-1);
  const hasForm = form.formScore !== null;
  return (
    <View style={commonStyles.columns}>
      <StatTile
        label="Last rating"
        value={formatScore(lastEntry?.rating ?? null)}
        maximum={lastEntry && 10}
        caption={
          lastEntry ? formatRelativeDay(parseISO(lastEntry.matchDate), now) : 'No match rated'
        }
      />
      <StatTile
        label="Form"
        value={formatScore(form.formScore)}
        maximum={hasForm ? 100 : undefined}
        color={hasForm ? 'statusSuccess' : 'text'}
        caption={formatFormBasis(form)}
      />
    </View>
  );
}

import { type ReactElement, useMemo, useState } from 'react';
import type { MatchPlan } from '../../domain/plan';
import { compareStrings } from '../../domain/records';
import { createTextSearch } from '../../domain/textSearch';
import { useServices } from '../../hooks/useAppStore';
import { formatKickoff } from '../../utils/formatMatchday';
import { formatPlanTitle } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchInput } from './SearchInput';

const MAX_ROW_COUNT = 8;

type Props = {
  /** Ordered by relevance: only the first rows that match the query are shown. */
  plans: readonly MatchPlan[];
  linkedPlan: MatchPlan | undefined;
  /** Receives `undefined` to unlink. */
  onChoose: (plan: MatchPlan | undefined) => void;
  onClose: () => void;
};

export function PlanChooserSheet({ plans, linkedPlan, onChoose, onClose }: Props): ReactElement {
  const { clock } = useServices();
  const [query, setQuery] = useState('');
  const searchPlans = useMemo(() => createTextSearch(plans, ({ label }) => label ?? ''), [plans]);
  const matchingPlans = searchPlans(query);
  const visiblePlans = matchingPlans
    .slice(0, MAX_ROW_COUNT)
    .sort((first, second) => compareStrings(second.kickoffAt, first.kickoffAt));

  return (
    <BottomSheet
      title="Link a plan"
      onClose={onClose}
      renderFooter={
        linkedPlan &&
        ((close) => (
          <Button
            label="Unlink plan"
            variant="secondary"
            onPress={() => close(() => onChoose(undefined))}
          />
        ))
      }
    >
      {(close) => (
        <>
          {plans.length > MAX_ROW_COUNT && (
            <SearchInput label="Search opponents" value={query} onChange={setQuery} />
          )}
          {visiblePlans.map((plan) => {
            const title = formatPlanTitle(plan);
            const subtitle = formatKickoff(plan, clock.getNow(), clock.uses24HourClock());
            const isLinked = plan.id === linkedPlan?.id;
            return (
              <TouchableCard
                key={plan.id}
                label={`${title}, ${subtitle}${isLinked ? ', linked' : ''}`}
                onPress={() => close(() => onChoose(plan))}
              >
                <ListRow
                  title={title}
                  subtitle={subtitle}
                  trailing={
                    <Icon
                      name={isLinked ? 'checkmark-circle' : 'ellipse-outline'}
                      size={26}
                      color={isLinked ? 'statusSuccess' : 'mutedText'}
                    />
                  }
                />
              </TouchableCard>
            );
          })}
          {matchingPlans.length > MAX_ROW_COUNT && (
            <AppText variant="caption" color="mutedText" isCentered>
              These are nearest the match date. Search or change the date to find another.
            </AppText>
          )}
          {matchingPlans.length === 0 && (
            <AppText color="mutedText">
              {plans.length === 0
                ? 'No plan is waiting for a reflection. You can save this entry without one.'
                : 'No opponent found. Try fewer letters.'}
            </AppText>
          )}
        </>
      )}
    </BottomSheet>
  );
}

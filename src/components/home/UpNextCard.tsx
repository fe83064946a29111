import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistItem } from '../../domain/checklist';
import type { UpNext } from '../../domain/upNext';
import { suggestRoutine, WARMUP_ROUTINES } from '../../domain/warmupRoutines';
import { commonStyles } from '../../theme/commonStyles';
import { formatWarmupStart } from '../../utils/formatMatchday';
import { formatPlanTitle } from '../../utils/formatText';
import { ACTIVITY_ICONS } from '../ui/activityIcons';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const NAMED_ITEM_COUNT = 2;

type Content = {
  tile: ComponentProps<typeof IconTile>;
  title: string;
  subtitle: string;
  button?: { label: string; accessibleName: string };
};

/** "Water, ID card" or "Boots, Shin pads +3". */
function formatItemNames(items: readonly ChecklistItem[]): string {
  const names = items.slice(0, NAMED_ITEM_COUNT).map(({ text }) => text);
  const otherCount = items.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` +${otherCount}` : '');
}

function getContent(upNext: UpNext, now: Date, uses24HourClock: boolean): Content {
  switch (upNext.type) {
    case 'resumeWarmup':
      return {
        tile: ACTIVITY_ICONS.warmup,
        title: 'Finish your warm-up',
        subtitle: WARMUP_ROUTINES[upNext.routineId].name,
        button: { label: 'Resume', accessibleName: 'Resume warm-up' },
      };
    case 'reflect':
      return {
        tile: ACTIVITY_ICONS.journal,
        title: 'How did it go?',
        subtitle: formatPlanTitle(upNext.plan),
        button: { label: 'Reflect', accessibleName: 'Reflect' },
      };
    case 'packKit':
      return {
        tile: ACTIVITY_ICONS.kit,
        title: 'Pack your kit',
        subtitle: formatItemNames(upNext.unpackedItems),
        button: { label: 'Open', accessibleName: 'Open kit list' },
      };
    case 'focus':
      return {
        tile: ACTIVITY_ICONS.focus,
        title: 'Find your focus',
        subtitle: 'Six breaths and your cue',
        button: { label: 'Start', accessibleName: 'Start focus' },
      };
    case 'warmUp':
      return {
        tile: ACTIVITY_ICONS.warmup,
        title: suggestRoutine(upNext.plan.intensity).name,
        subtitle: formatWarmupStart(upNext.plan, now, uses24HourClock),
        button: { label: 'Start', accessibleName: 'Start warm-up' },
      };
    case 'ready':
      return {
        tile: { icon: 'checkmark-done', color: 'statusSuccess' },
        title: 'Ready',
        subtitle: `Your cue: ${upNext.plan.focusCue}`,
      };
  }
}

type Props = {
  upNext: UpNext;
  now: Date;
  uses24HourClock: boolean;
  onOpen: () => void;
  onDismissReflection: (planId: string) => void;
};

export function UpNextCard(props: Props): ReactElement {
  const { upNext, now, uses24HourClock, onOpen, onDismissReflection } = props;
  const { tile, title, subtitle, button } = getContent(upNext, now, uses24HourClock);
  const actions = button && (
    <View style={[commonStyles.wrap, styles.actions]}>
      <Button size="small" {...button} onPress={onOpen} />
      {upNext.type === 'reflect' && (
        <Button
          size="small"
          variant="secondary"
          label="Dismiss"
          accessibleName="Dismiss reflection"
          onPress={() => onDismissReflection(upNext.plan.id)}
        />
      )}
    </View>
  );
  return (
    <Card tint={upNext.type === 'ready' ? 'statusSuccess' : undefined}>
      <ListRow
        overline="Up next"
        title={title}
        subtitle={subtitle}
        leading={<IconTile {...tile} />}
        action={actions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexShrink: 1 } });

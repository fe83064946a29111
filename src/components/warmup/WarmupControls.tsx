import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WarmupTimerState } from '../../domain/warmupTimer';
import { commonStyles } from '../../theme/commonStyles';
import { Button } from '../ui/Button';

type Props = {
  status: WarmupTimerState['status'];
  isFinalPhase: boolean;
  onStartNow: () => void;
  onEvent: (type: 'pause' | 'resume' | 'skip') => void;
  onStop: () => void;
};

/** Two rows whose buttons keep their positions in every state. */
export function WarmupControls({
  status,
  isFinalPhase,
  onStartNow,
  onEvent,
  onStop,
}: Props): ReactElement {
  const isLeadIn = status === 'leadIn';
  const isPaused = status === 'paused';
  return (
    <>
      <View style={commonStyles.columns}>
        <Button
          label={isLeadIn ? 'Cancel' : 'Stop'}
          icon={isLeadIn ? 'close' : 'stop'}
          iconColor="accentText"
          variant="secondary"
          onPress={onStop}
          style={commonStyles.fill}
        />
        <Button
          label="Skip"
          accessibleName="Skip phase"
          icon="play-skip-forward"
          variant="secondary"
          isDisabled={isLeadIn || isFinalPhase}
          onPress={() => onEvent('skip')}
          style={commonStyles.fill}
        />
      </View>
      {isLeadIn ? (
        <Button label="Start now" icon="play" size="timer" onPress={onStartNow} />
      ) : (
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          variant={isPaused ? 'warning' : 'primary'}
          size="timer"
          onPress={() => onEvent(isPaused ? 'resume' : 'pause')}
        />
      )}
    </>
  );
}

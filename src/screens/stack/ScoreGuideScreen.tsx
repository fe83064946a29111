import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ScoreRuleCard } from '../../components/guide/ScoreRuleCard';
import { buildScoreRules } from '../../components/guide/scoreRules';
import { AppText } from '../../components/ui/AppText';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { commonStyles } from '../../theme/commonStyles';

export function ScoreGuideScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Scores" />} isScrollable={false}>
      {/* It holds no control, so it takes the focus itself for scrolling with a keyboard. */}
      <ScrollView tabIndex={0} contentContainerStyle={commonStyles.screenContent}>
        <AppText role="heading" variant="display">
          How scores are worked out
        </AppText>
        <AppText color="mutedText">Every figure comes from what you log, and nothing else.</AppText>
        {buildScoreRules().map((rule) => (
          <ScoreRuleCard key={rule.title} rule={rule} />
        ))}
      </ScrollView>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ScoreRuleCard } from '../../components/guide/ScoreRuleCard';
import { buildScoreRules } from '../../components/guide/scoreRules';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { commonStyles } from '../../theme/commonStyles';

export function ScoreGuideScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="How scores are worked out" />} isScrollable={false}>
      {/* It holds no control, so it takes the focus itself for scrolling with a keyboard. */}
      <ScrollView tabIndex={0} contentContainerStyle={commonStyles.screenContent}>
        {buildScoreRules().map((rule) => (
          <ScoreRuleCard key={rule.title} rule={rule} />
        ))}
      </ScrollView>
    </Screen>
  );
}

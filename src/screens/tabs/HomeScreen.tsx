import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloodlitPitch } from '../../components/home/FloodlitPitch';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { commonStyles } from '../../theme/commonStyles';

export function HomeScreen(): ReactElement {
  const navigation = useRootNavigation();
  const openPlanEditor = (): void => navigation.navigate('PlanEditor');
  return (
    <TabScreen
      overline="Matchday companion"
      title="Floodlit"
      action={
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <EmptyState
        artwork={<FloodlitPitch />}
        title="No match planned"
        message="Set your kickoff, one goal and your kit list. The countdown starts here."
        actionLabel="Create plan"
        actionIcon="add"
        onAction={openPlanEditor}
      />
      <View style={commonStyles.wrap}>
        <Button size="small" label="New plan" onPress={openPlanEditor} />
        <Button size="small" label="Warm-up" onPress={() => navigation.navigate('WarmupPicker')} />
        <Button size="small" label="Focus" onPress={() => navigation.navigate('FocusSetup')} />
        <Button size="small" label="Penalty" onPress={() => navigation.navigate('Penalty')} />
      </View>
    </TabScreen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KEEPER_READS, type PenaltySetup, SCENARIO_DETAILS, SCENARIOS } from '../../domain/penalty';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { LevelSlider } from './LevelSlider';

const READ_LABELS = { left: 'Left', centre: 'Centre', right: 'Right', none: 'Don’t read' };

type Props = { setup: PenaltySetup; onChange: (changes: Partial<PenaltySetup>) => void };

export function ShotControls({ setup, onChange }: Props): ReactElement {
  return (
    <>
      <Field label="Scenario">
        <ChipGroup
          label="Scenario"
          options={SCENARIOS}
          value={setup.scenario}
          onChange={(scenario) =>
            onChange({ scenario, pressure: SCENARIO_DETAILS[scenario].pressure })
          }
          getOptionLabel={(scenario) => SCENARIO_DETAILS[scenario].shortName}
          isStretched
        />
      </Field>
      <Card style={styles.sliders}>
        <LevelSlider label="Power" value={setup.power} onChange={(power) => onChange({ power })} />
        <LevelSlider
          label="Pressure"
          value={setup.pressure}
          onChange={(pressure) => onChange({ pressure })}
        />
      </Card>
      <Field label="Read the keeper">
        <ChipGroup
          label="Read the keeper"
          options={KEEPER_READS}
          value={setup.keeperRead}
          onChange={(keeperRead) => onChange({ keeperRead })}
          getOptionLabel={(keeperRead) => READ_LABELS[keeperRead]}
          isStretched
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ sliders: { paddingVertical: 0 } });

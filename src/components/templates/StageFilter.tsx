import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { STAGES, type Stage } from '../../lib/editor/templates';
import { space } from '../../theme';
import { Chip, ChipRow } from '../../ui';

interface StageFilterProps {
  value: Stage | null;
  onChange: (stage: Stage | null) => void;
}

export function StageFilter({ value, onChange }: StageFilterProps): ReactElement {
  return (
    <View style={styles.bar}>
      <ChipRow label={t.templates.stageFilter} single scroll>
        {[null, ...STAGES].map((stage) => (
          <Chip
            key={stage}
            role="radio"
            label={stage ? t.templates.stages[stage] : t.templates.everyStage}
            testID={`templates-stage-${stage ?? 'all'}`}
            selected={stage === value}
            onPress={() => onChange(stage)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});

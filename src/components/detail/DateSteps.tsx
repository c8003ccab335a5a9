import type { Day } from '@porchnote/core/model';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRowsShallow, useToday } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeDay } from '../../lib/format/dates';
import type { Job } from '../../lib/views/job';
import { neighbouringDays } from '../../lib/views/series';
import { space } from '../../theme';
import { Icon, Row, Text, Touchable } from '../../ui';

/** Turns the page to the date before or after, within one series. */
export function DateSteps({ job }: { job: Job }): ReactElement {
  const here = useHere();
  const { previous, next } = useRowsShallow(
    useCallback((rows) => neighbouringDays(rows, job, here), [job, here]),
  );
  return (
    <Row justify="space-between" gap="none">
      {previous ? <Step way="previous" day={previous} /> : <View />}
      {!!next && <Step way="next" day={next} />}
    </Row>
  );
}

function Step({ way, day }: { way: 'previous' | 'next'; day: Day }): ReactElement {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Item'>>();
  const words = describeDay(day, useToday());
  return (
    <Touchable
      role="button"
      label={t.items[`${way}Date`](words)}
      testID={`item-${way}`}
      style={[styles.step, styles[way]]}
      onPress={() => navigation.setParams({ day, noteId: undefined })}
    >
      <Icon name={way === 'next' ? 'chevron-right' : 'chevron-left'} size={20} tone="primary" />
      <Text variant="meta" weight="medium" tone="primary">
        {words}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: { flexShrink: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.lg },
  previous: { flexDirection: 'row' },
  next: { flexDirection: 'row-reverse' },
});

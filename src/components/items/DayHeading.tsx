import type { ReactElement } from 'react';

import type { ColourName } from '../../theme';
import { Card, SectionHeading, Text } from '../../ui';

interface DayHeadingProps {
  title: string;
  tone?: ColourName;
  /** Said in place of the rows, when there are none. */
  free?: string;
}

export function DayHeading({ title, tone, free }: DayHeadingProps): ReactElement {
  return (
    <>
      <SectionHeading title={title} tone={tone} />
      {!!free && (
        <Card testID="free-day">
          <Text tone="secondary">{free}</Text>
        </Card>
      )}
    </>
  );
}

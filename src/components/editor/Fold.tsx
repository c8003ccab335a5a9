import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Column, ListRow, type IconName } from '../../ui';

interface FoldProps {
  title: string;
  icon: IconName;
  /** The current value. It is shown under the title, so that a long one cannot squeeze the title. */
  meta: string;
  /** Opens it, so that the message inside is seen. */
  invalid?: boolean;
  testID: string;
  children: ReactNode;
}

/** A row of a card that shows an option's value, and opens to change it. */
export function Fold({ invalid, children, ...row }: FoldProps): ReactElement {
  const [open, setOpen] = useState(false);
  if (invalid && !open) setOpen(true);
  return (
    <>
      <ListRow {...row} expanded={open} onPress={() => setOpen(!open)} />
      {open && <Column style={styles.body}>{children}</Column>}
    </>
  );
}

/** Fields among the folds of a card. */
export function Unfolded({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={[styles.body, styles.unfolded]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg, paddingBottom: space.md },
  unfolded: { paddingTop: space.md },
});

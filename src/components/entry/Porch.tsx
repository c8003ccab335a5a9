// Porchnote's face, for the screens that people meet before they are inside.
import type { ReactElement, ReactNode } from 'react';
import { Image, View } from 'react-native';

import { t } from '../../i18n';
import { makeStyles } from '../../theme';
import { Caption, Column, Logo, Text } from '../../ui';

/** A column no wider than a phone, in the middle of a large window. */
export function Doorway({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column justify="center" style={styles.doorway}>
      {children}
    </Column>
  );
}

/** The lamp, hanging in the dark over whatever it is given. It takes the room that is spare. */
export function Porch({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.porch}>
      <View style={styles.chain} />
      <Image aria-hidden source={require('../../../assets/lamp.png')} style={styles.lamp} />
      <Column gap="xs" align="center" style={styles.underLamp}>
        {children}
      </Column>
    </View>
  );
}

export function PorchnotePorch(): ReactElement {
  const styles = useStyles();
  return (
    <Porch>
      <Text
        variant="title"
        tone="onPrimaryCard"
        heading={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {t.common.appName}
      </Text>
      <Text tone="onPrimaryCardSoft" centred>
        {t.entry.promise}
      </Text>
      <View aria-hidden style={styles.note}>
        <Caption icon="pin" tone="note" weight="medium">
          {t.entry.sampleNote}
        </Caption>
      </View>
    </Porch>
  );
}

export function Greeting({ title, text }: { title: string; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" style={styles.greeting}>
      <Logo size={56} />
      <Text variant="title" heading={1} centred>
        {title}
      </Text>
      <Text tone="secondary" centred>
        {text}
      </Text>
    </Column>
  );
}

const LAMP = 168;
/** How much of the picture's height is glow above the lamp's ring. */
const ABOVE_RING = 0.175;

const useStyles = makeStyles(({ colours, radius, space }) => ({
  doorway: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center' },
  porch: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.xl,
    backgroundColor: colours.primaryCard,
  },
  chain: {
    flexGrow: 1,
    width: 2,
    minHeight: LAMP * ABOVE_RING,
    marginBottom: -LAMP * ABOVE_RING,
    opacity: 0.35,
    backgroundColor: colours.onPrimaryCardSoft,
  },
  lamp: { width: LAMP, height: LAMP },
  underLamp: { flexGrow: 1, alignSelf: 'stretch', marginTop: -space.md, paddingBottom: space.xl },
  name: { fontSize: 28, lineHeight: 36 },
  note: {
    maxWidth: '100%',
    marginTop: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colours.noteCard,
    transform: [{ rotate: '-2deg' }],
  },
  greeting: { paddingTop: space.lg, paddingBottom: space.xs },
}));

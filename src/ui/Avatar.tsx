import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View, type ImageSourcePropType } from 'react-native';

import { makeStyles, useTheme } from '../theme';

export interface AvatarPerson {
  name: string;
  /** Leave it out for someone who has no colour, such as a former member. */
  colourIndex?: number;
  source?: ImageSourcePropType;
}

type DiscProps = Omit<AvatarPerson, 'name'> & { letters: string; size: number };

// The letters lie under the photo, so they show while it loads and if it never does.
function Disc({ letters, colourIndex, source, size }: DiscProps): ReactElement {
  const styles = useStyles();
  const { colours, person } = useTheme();
  const { tint, text } =
    colourIndex === undefined
      ? { tint: colours.well, text: colours.secondary }
      : person(colourIndex);
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.disc, box, { backgroundColor: tint }]}>
      <Text
        allowFontScaling={false}
        style={[styles.letters, { color: text, fontSize: Math.round(size * 0.44) }]}
      >
        {letters}
      </Text>
      {source !== undefined && <Image source={source} style={[StyleSheet.absoluteFill, box]} />}
    </View>
  );
}

/** Hidden from screen readers: the person's name belongs beside it or in the row's label. */
export function Avatar({
  name,
  colourIndex,
  source,
  size = 32,
}: AvatarPerson & { size?: number }): ReactElement {
  const [initial = ''] = name.trim().normalize();
  return (
    <Disc letters={initial.toUpperCase()} colourIndex={colourIndex} source={source} size={size} />
  );
}

/** Includes the "+2" disc. */
const MAX_STACK_DISCS = 3;
const STACK_DISC_SIZE = 28;

export function AvatarStack({ people }: { people: readonly AvatarPerson[] }): ReactElement | null {
  const styles = useStyles();
  if (people.length === 0) return null;
  const shown = people.length > MAX_STACK_DISCS ? people.slice(0, MAX_STACK_DISCS - 1) : people;
  const others = people.length - shown.length;
  return (
    <View
      accessible
      role="img"
      aria-label={people.map(({ name }) => name).join(', ')}
      style={styles.stack}
    >
      {shown.map((person, index) => (
        <View key={index} style={styles.ring}>
          <Avatar {...person} size={STACK_DISC_SIZE} />
        </View>
      ))}
      {others > 0 && (
        <View style={styles.ring}>
          <Disc letters={`+${others}`} size={STACK_DISC_SIZE} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, font, radius, space }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  letters: { ...font.bold, userSelect: 'none' },
  stack: { flexDirection: 'row', paddingLeft: space.sm - 2, marginRight: -2 },
  ring: {
    marginLeft: -space.sm,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
}));

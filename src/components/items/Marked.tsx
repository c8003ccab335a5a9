import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { highlight } from '../../lib/search/highlight';
import { makeStyles } from '../../theme';

/** Goes inside a Text, and lights up the searched words. */
export function Marked({ text, words }: { text: string; words: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {highlight(text, words).map((piece, index) =>
        piece.marked ? (
          <Text key={index} testID="search-match" style={styles.marked}>
            {piece.text}
          </Text>
        ) : (
          piece.text
        ),
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours, font }) => ({
  marked: {
    ...font.medium,
    color: colours.text,
    backgroundColor: colours.noteBadge,
    borderRadius: 3,
  },
}));

// Draws the question that `confirm` or `choose` is waiting on.
import type { ReactElement } from 'react';

import { makeStyles } from '../theme';
import { ConfirmDialog, type Answerable } from './ConfirmDialog';
import { useQuestions, type Choice } from './dialogs';
import { ListRow } from './ListRow';
import { TopOverlay } from './Overlay';
import { SheetPanel } from './Sheet';
import { Text } from './Text';

function ChoiceSheet({ title, message, options, answer }: Choice & Answerable): ReactElement {
  const styles = useStyles();
  return (
    <SheetPanel rows title={title} testID="choose" onClose={() => answer(null)}>
      {!!message && (
        <Text tone="secondary" style={styles.message}>
          {message}
        </Text>
      )}
      {options.map(({ key, label, icon, hint, danger, selected }) => (
        <ListRow
          key={key}
          title={label}
          meta={hint}
          icon={icon}
          tone={danger ? 'alert' : undefined}
          role={selected === undefined ? 'button' : 'radio'}
          selected={selected}
          testID={`choice-${key}`}
          onPress={() => answer(key)}
        />
      ))}
    </SheetPanel>
  );
}

export function DialogHost(): ReactElement | null {
  const question = useQuestions((state) => state.queue[0]);
  if (!question) return null;
  const { id, content, answer } = question;
  return (
    <TopOverlay key={id} label={content.title} onClose={() => answer(null)}>
      {'options' in content ? (
        <ChoiceSheet {...content} answer={answer} />
      ) : (
        <ConfirmDialog {...content} answer={answer} />
      )}
    </TopOverlay>
  );
}

const useStyles = makeStyles(({ space }) => ({
  message: { paddingHorizontal: space.lg, paddingBottom: space.sm },
}));

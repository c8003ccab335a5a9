// Draws the question that `confirm` or `choose` is waiting on.
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { t } from '../i18n';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { CONFIRMED, useQuestions, type Choice, type Confirmation } from './dialogs';
import { layout } from './Layout';
import { ListRow } from './ListRow';
import { TopOverlay } from './Overlay';
import { SheetPanel } from './Sheet';
import { Text } from './Text';

interface Answerable {
  answer: (key: string | null) => void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t.common.cancel,
  danger,
  answer,
}: Confirmation & Answerable): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.passThrough, styles.stage]}>
      <View testID="confirm" style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false}>
          <Dialog.Title style={styles.title}>{title}</Dialog.Title>
          {!!message && (
            <Dialog.Content>
              <Text tone="secondary">{message}</Text>
            </Dialog.Content>
          )}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            label={cancelLabel}
            testID="confirm-no"
            onPress={() => answer(null)}
            style={styles.button}
          />
          <Button
            variant={danger ? 'danger' : 'filled'}
            label={confirmLabel}
            testID="confirm-yes"
            onPress={() => answer(CONFIRMED)}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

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

const useStyles = makeStyles(({ colours, font, radius, size, space, type }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: size.bar,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: radius.xl,
    backgroundColor: colours.card,
  },
  title: { ...type.header, ...font.bold, marginTop: space.xl, marginBottom: space.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.sm,
    padding: space.xl,
    paddingTop: space.xs,
  },
  button: { flexGrow: 1 },
  message: { paddingHorizontal: space.lg, paddingBottom: space.sm },
}));

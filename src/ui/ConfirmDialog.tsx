// A module of its own, so that Paper's Dialog is not evaluated at start-up.
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { t } from '../i18n';
import { makeStyles, MAX_FONT_SCALE } from '../theme';
import { Button } from './Button';
import { CONFIRMED, type Confirmation } from './dialogs';
import { layout } from './Layout';
import { Text } from './Text';

export interface Answerable {
  answer: (key: string | null) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t.common.cancel,
  danger,
  answer,
}: Confirmation & Answerable): ReactElement {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <View style={[layout.passThrough, styles.stage]}>
      <View testID="confirm" style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          // Focusable only when it overflows, so that the cancel button takes the initial focus.
          tabIndex={contentHeight > viewportHeight ? 0 : undefined}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setContentHeight(height)}
        >
          <Dialog.Title maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.title}>
            {title}
          </Dialog.Title>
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
}));

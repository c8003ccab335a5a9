// The frame of every editor. Save stays in the top bar, where no keyboard can cover it.
//
//   const guard = useLeaveGuard(form.formState.isDirty);
//   const save = form.handleSubmit(async (values) => { await store(values); guard.leave(); });
//   return <EditorFrame title={…} testID="…" guard={guard} onSave={save}>…</EditorFrame>;
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../i18n';
import { MAX_FONT_SCALE } from '../theme';
import { Frame, TopBar, type FrameProps } from './Frame';
import { IconButton } from './IconButton';
import { layout } from './Layout';
import { Banner } from './Notice';
import { Text } from './Text';
import type { LeaveGuard } from './useLeaveGuard';

interface EditorFrameProps extends Omit<FrameProps, 'fab'> {
  title: string;
  guard: LeaveGuard;
  /** If it throws, the form stays as it is under a message with Retry. */
  onSave: () => Promise<unknown> | void;
  /** Words for what `onSave` threw, where there are better ones than "That didn't save". */
  explain?: (error: unknown) => string | undefined;
  /** Why the form cannot be saved as it stands, for a field that may be out of sight. */
  problem?: string;
  saveLabel?: string;
}

export function EditorFrame({
  title,
  guard,
  onSave,
  explain,
  problem,
  saveLabel = t.common.save,
  banner,
  ...frame
}: EditorFrameProps): ReactElement {
  const navigation = useNavigation();
  const { testID } = frame;
  const [attempt, setAttempt] = useState<{ busy?: boolean; failure?: string }>({});

  // Taps can come faster than renders, so the latch opens only once an outcome is on screen.
  const latched = useRef(false);
  useEffect(() => {
    latched.current = !!attempt.busy || guard.leaving;
  }, [attempt, guard.leaving]);

  const save = async () => {
    if (latched.current) return;
    latched.current = true;
    setAttempt({ busy: true });
    try {
      await onSave();
      setAttempt({});
    } catch (error) {
      setAttempt({ failure: explain?.(error) ?? t.common.saveFailed });
    }
  };

  const trouble = attempt.failure ?? problem;
  const retry = { label: t.common.retry, testID: `${testID}-retry`, onPress: save };
  return (
    <Frame
      {...frame}
      header={
        <TopBar>
          <IconButton
            icon="close"
            iconSize={22}
            variant="neutral"
            label={t.common.close}
            testID={`${testID}-close`}
            onPress={() => navigation.goBack()}
            style={styles.button}
          />
          <Text
            variant="header"
            heading={1}
            centred
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={layout.fill}
          >
            {title}
          </Text>
          <IconButton
            icon="check"
            variant="filled"
            label={saveLabel}
            testID={`${testID}-save`}
            loading={attempt.busy}
            onPress={save}
            style={styles.button}
          />
        </TopBar>
      }
      banner={
        <>
          {banner}
          {!!trouble && (
            <Banner
              tone="alert"
              text={trouble}
              testID={`${testID}-error`}
              action={attempt.failure ? retry : undefined}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ button: { marginHorizontal: 8 } });

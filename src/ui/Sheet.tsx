// A panel that rises from the bottom of a phone, and sits in the middle of a wide window.
import { useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { makeStyles, MAX_FONT_SCALE, size, space } from '../theme';
import { confirmDiscard, useQuestions } from './dialogs';
import { IconButton } from './IconButton';
import { FormScroll, useBottomInset } from './keyboard';
import { layout, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { SheetToasts } from './ToastHost';
import { liftToastsTo, useToasts } from './toasts';
import { useLeaveGuard } from './useLeaveGuard';

interface PanelProps {
  title: string;
  onClose: () => void;
  testID: string;
  /** Buttons docked under the content. */
  footer?: ReactNode;
  /** No side padding or gaps, for ListRows. */
  rows?: boolean;
  /** False makes a tall sheet whose body scrolls itself, such as a virtualised list. */
  scroll?: boolean;
  children: ReactNode;
}

function useRise() {
  const [translateY] = useState(() => new Animated.Value(space.xxl));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return { transform: [{ translateY }] };
}

export function SheetPanel({
  title,
  onClose,
  testID,
  footer,
  rows,
  scroll = true,
  children,
}: PanelProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + space.md;
  const wide = useWindowDimensions().width > size.content;
  const rise = useRise();
  return (
    <View
      style={[
        layout.passThrough,
        styles.stage,
        wide && styles.wideStage,
        { paddingTop: top + space.xl },
      ]}
    >
      <Animated.View
        testID={testID}
        style={[
          styles.panel,
          wide && styles.widePanel,
          !scroll && layout.fill,
          { paddingBottom },
          rise,
        ]}
      >
        <Row style={styles.header}>
          <Text
            variant="header"
            heading={2}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={layout.fill}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            iconSize={22}
            tone="secondary"
            label={t.common.close}
            testID={`${testID}-close`}
            onPress={onClose}
          />
        </Row>
        {scroll ? (
          <FormScroll contentStyle={!rows && styles.body}>{children}</FormScroll>
        ) : (
          <View style={[layout.fill, !rows && styles.body]}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

interface SheetProps extends PanelProps {
  /** Asks before closing. */
  dirty?: boolean;
}

/** A browser's back button bypasses the modal, and removes the screen that renders the sheet. */
function ScreenRemovalGuard(): null {
  useLeaveGuard(true);
  return null;
}

export function Sheet({ dirty, onClose, ...panel }: SheetProps): ReactElement {
  const id = useId();
  useEffect(() => liftToastsTo(id), [id]);
  const underSheet = useToasts(({ sheets }) => sheets.slice(0, -1).includes(id));
  const underQuestion = useQuestions(({ queue }) => queue.length > 0);
  const close = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Overlay label={panel.title} onClose={close} covered={underSheet || underQuestion}>
      <SheetPanel {...panel} onClose={close} />
      {!underSheet && <SheetToasts />}
      {!!dirty && <ScreenRemovalGuard />}
    </Overlay>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colours.card,
  },
  widePanel: { width: 480, borderRadius: radius.xl },
  header: { paddingLeft: space.lg, paddingRight: 6, paddingTop: space.md, paddingBottom: space.xs },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
}));

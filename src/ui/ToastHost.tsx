import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { t } from '../i18n';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { useKeyboardHeight } from './keyboard';
import { layout } from './Layout';
import { Text } from './Text';
import { dismissToast, useToasts, type ShownToast } from './toasts';
import { useAnnouncement } from './useAnnouncement';

const MOST_AT_ONCE = 2;
const READING_MS = 4000;
const DECIDING_MS = 8000;

function ToastCard({
  toast: { id, text, actions = [], sticky },
}: {
  toast: ShownToast;
}): ReactElement {
  const styles = useStyles();
  const answerable = sticky || actions.length > 0;
  useAnnouncement(text);
  useEffect(() => {
    if (sticky) return;
    const timer = setTimeout(() => dismissToast(id), answerable ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [id, sticky, answerable]);

  return (
    <View testID="toast" style={[styles.toast, !answerable && styles.untouchable]}>
      <View style={styles.content}>
        <Text
          tone="onToast"
          numberOfLines={4}
          style={[styles.text, actions.length === 1 && styles.textBesideAction]}
        >
          {text}
        </Text>
        {actions.map(({ label, onPress, testID = 'toast-action' }) => (
          <Button
            key={label}
            variant="text"
            tone="toastAction"
            label={label}
            testID={testID}
            onPress={() => {
              dismissToast(id);
              onPress();
            }}
          />
        ))}
      </View>
      {answerable && (
        <IconButton
          icon="close"
          iconSize={18}
          tone="onToast"
          label={t.common.dismiss}
          testID="toast-dismiss"
          onPress={() => dismissToast(id)}
        />
      )}
    </View>
  );
}

// Older toasts wait out of sight, and get their time once there is room.
function ToastPile({ edge }: { edge: { top: number } | { bottom: number } }): ReactElement {
  const styles = useStyles();
  const toasts = useToasts((state) => state.toasts);
  return (
    <View role="log" style={[layout.passThrough, styles.pile, edge]}>
      {toasts.slice(-MOST_AT_ONCE).map((toast) => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

/** Toasts at the foot of the screen, above its tab bar, Fab, footer and keyboard. */
export function ToastHost(): ReactElement | null {
  const { toasts, clearance, sheets } = useToasts();
  const keyboard = useKeyboardHeight();
  if (sheets.length > 0) return null;
  const pile = <ToastPile edge={{ bottom: clearance + keyboard }} />;
  if (Platform.OS !== 'ios') return pile;
  // Mounted afresh, the overlay lies above whatever native screen has been presented since.
  if (toasts.length === 0) return null;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{pile}</FullWindowOverlay>
  );
}

/** Toasts at the top of an open sheet's layer, clear of its buttons. */
export function SheetToasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <ToastPile edge={{ top }} />;
}

const useStyles = makeStyles(({ colours, radius, shadow, space }) => ({
  pile: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.md,
    backgroundColor: colours.toast,
    boxShadow: shadow.floating,
  },
  untouchable: { pointerEvents: 'none' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { flexGrow: 1, margin: space.md },
  // The text wraps beside the action, unless a wide action leaves it less than this width.
  textBesideAction: { flexBasis: 112 },
}));

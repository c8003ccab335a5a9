// The layer that sheets and dialogs are drawn on. React Native's Modal keeps the caller's
// contexts, lies above native screens, answers Android's back button and Escape, and holds the
// focus in a browser. Paper's Portal does none of these.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { makeStyles } from '../theme';
import { layout } from './Layout';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Another overlay lies on top of this one. */
  covered?: boolean;
  children: ReactNode;
}

function Scrim({ onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  // A browser follows a touch with a click, which would fall through a layer closed on release.
  const closes =
    Platform.OS === 'web'
      ? { onClick: onClose }
      : { onStartShouldSetResponder: () => true, onResponderRelease: onClose };
  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <View
        aria-hidden
        testID="scrim"
        {...closes}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.passThrough]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The browser's Modal notes who had the focus too late, once an `autoFocus` field has taken it. */
function useFocusReturn(): void {
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  useEffect(
    () => () => {
      if (opener && opener instanceof HTMLElement)
        queueMicrotask(() => document.activeElement === document.body && opener.focus());
    },
    [opener],
  );
}

export function Overlay(props: OverlayProps): ReactElement {
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The iPhone default is portrait only, which would rotate an app that is in landscape.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={props.label}
      aria-hidden={props.covered}
      onRequestClose={props.onClose}
    >
      <Scrim {...props} />
    </Modal>
  );
}

/**
 * For questions asked from the app's root. iOS presents one Modal from a screen at a time, and
 * no camera while one is closing, so there they lie on the window itself.
 */
export function TopOverlay(props: OverlayProps): ReactElement {
  if (Platform.OS !== 'ios') return <Overlay {...props} />;
  return (
    <FullWindowOverlay>
      <Scrim {...props} />
    </FullWindowOverlay>
  );
}

const useStyles = makeStyles(({ colours }) => ({ scrim: { backgroundColor: colours.scrim } }));

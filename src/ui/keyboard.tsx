// What keeps fields and docked buttons clear of a phone's keyboard. Android draws edge to edge,
// so its window no longer shrinks for the keyboard, and it needs the same care as iOS.
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme';

/** How much of the window's foot the keyboard covers. */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // Android leaves the navigation bar out of the height that it reports.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}

/** The room that the home bar needs, which is none while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardHeight() > 0 ? 0 : bottom;
}

interface FormScrollProps {
  ref?: Ref<ScrollView | null>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A ScrollView that keeps the focused input visible when the keyboard opens or the content grows. */
export function FormScroll({ ref, contentStyle, children }: FormScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const viewportHeight = useRef(0);
  const contentHeight = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

  /** Scrolls down to the focused input, unless it is over `maxDistance` below the viewport. */
  const revealField = (maxDistance = Infinity) => {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = top + height + space.xxl - viewportHeight.current;
        const distance = y - offset.current;
        if (distance > 0 && distance <= maxDistance) scroller.current?.scrollTo({ y });
      },
    );
  };

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    viewportHeight.current = layout.height;
    revealField();
  };

  // Follows an input that the growth pushed out of view, but not one that the user scrolled away from.
  const onContentSizeChange = (_width: number, height: number) => {
    revealField(height - contentHeight.current + space.xxl);
    contentHeight.current = height;
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      contentContainerStyle={styles.grow}
      scrollEventThrottle={100}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      // A browser reveals the field itself, but scrolls by keyboard only what can take the focus.
      {...(Platform.OS === 'web' ? { tabIndex: 0 } : { onLayout, onContentSizeChange })}
    >
      <View ref={content} collapsable={false} style={[styles.grow, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

// What every screen shares: safe areas, a centred column, a docked footer above the keyboard.
// It expects to start at the top of the window, so navigators show no header of their own.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, size, space } from '../theme';
import { FormScroll, useBottomInset } from './keyboard';
import { layout } from './Layout';
import { keepToastsAbove } from './toasts';

export interface FrameProps {
  testID: string;
  /** A Banner, docked under the header. */
  banner?: ReactNode;
  /** False for a body that scrolls itself, such as a virtualised list. It then has no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView | null>;
  footer?: ReactNode;
  fab?: ReactNode;
  /** The height of a bar that the body docks above the footer, which toasts must not cover. */
  toastOffset?: number;
  children: ReactNode;
}

function useToastClearance(height: number): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!navigation || navigation.isFocused()) keepToastsAbove(height);
    return navigation?.addListener('focus', () => keepToastsAbove(height));
  }, [navigation, height]);
}

export function Frame({
  header,
  banner,
  scroll = true,
  scrollRef,
  footer,
  fab,
  toastOffset = 0,
  testID,
  children,
}: FrameProps & { header: ReactNode }): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const tabBar = useContext(BottomTabBarHeightContext);
  const homeBar = useBottomInset();
  const inset = tabBar === undefined ? homeBar : 0;
  const bodyInset = footer ? 0 : inset;
  const fabRoom = fab ? size.fab + space.lg : 0;
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance((tabBar ?? 0) + (footer ? footerHeight : inset) + fabRoom + toastOffset);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      testID={testID}
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      {header}
      {banner}
      {scroll ? (
        <FormScroll
          ref={scrollRef}
          contentStyle={[
            layout.centred,
            styles.body,
            { paddingBottom: space.xl + fabRoom + bodyInset },
          ]}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={[layout.centred, layout.fill, { paddingBottom: bodyInset }]}>{children}</View>
      )}
      {!!fab && (
        <View
          style={[
            layout.centred,
            layout.passThrough,
            { height: fabRoom, marginTop: -fabRoom, bottom: bodyInset },
          ]}
        >
          {fab}
        </View>
      )}
      {!!footer && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: inset }]}
        >
          <View style={[layout.centred, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** The white bar docked under the status bar. */
export function TopBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[layout.centred, styles.barContent]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  footer: { backgroundColor: colours.card, borderTopWidth: 1, borderColor: colours.hairline },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  bar: { backgroundColor: colours.card, borderBottomWidth: 1, borderColor: colours.hairline },
  barContent: { flexDirection: 'row', alignItems: 'center', minHeight: size.bar, padding: 6 },
}));

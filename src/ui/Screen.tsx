import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { MAX_FONT_SCALE, size, space } from '../theme';
import { Frame, TopBar, type FrameProps } from './Frame';
import { IconButton } from './IconButton';
import { Column, layout, Row } from './Layout';
import { Text } from './Text';

interface ScreenProps extends FrameProps {
  /** Without a title there is no top bar, and the body brings its own heading. */
  title?: string;
  /** IconButtons at the end of the bar. */
  actions?: ReactNode;
  /** Replaces going back in the navigator; `null` hides the arrow. */
  onBack?: (() => void) | null;
}

/** A screen pushed on top of the tabs. */
export function Screen({ title, actions, onBack, ...frame }: ScreenProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const { top } = useSafeAreaInsets();
  const route = useContext(NavigationRouteContext);
  // Not canGoBack(), which is also true of the first screen while another lies on top of it.
  const pushed = navigation && navigation.getState().routes[0]?.key !== route?.key;
  const back = onBack === undefined && pushed ? () => navigation.goBack() : onBack;
  const header =
    title === undefined ? (
      <View style={{ height: top }} />
    ) : (
      <TopBar>
        {back && (
          <IconButton
            icon="chevron-left"
            iconSize={30}
            label={t.common.back}
            testID={`${frame.testID}-back`}
            onPress={back}
          />
        )}
        <Text
          variant="header"
          heading={1}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.title, !back && styles.titleAlone]}
        >
          {title}
        </Text>
        {actions}
      </TopBar>
    );
  return <Frame {...frame} header={header} />;
}

interface TabScreenProps extends FrameProps {
  title: string;
  /** A small line over the title. */
  eyebrow?: string;
  actions?: ReactNode;
  /** Segments or a SearchField, docked under the title. */
  toolbar?: ReactNode;
}

/** A tab's screen, with a large title on the page itself. */
export function TabScreen({
  title,
  eyebrow,
  actions,
  toolbar,
  banner,
  ...frame
}: TabScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const header = (
    <View style={{ paddingTop: top }}>
      {banner}
      <Column gap="xs" style={[layout.centred, styles.large]}>
        <Row gap="none" style={styles.largeRow}>
          <View style={layout.fill}>
            {!!eyebrow && (
              <Text variant="meta" numberOfLines={1}>
                {eyebrow}
              </Text>
            )}
            <Text
              variant="title"
              heading={1}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </Text>
          </View>
          {actions}
        </Row>
        {toolbar}
      </Column>
    </View>
  );
  return <Frame {...frame} header={header} />;
}

const styles = StyleSheet.create({
  title: { flex: 1, marginHorizontal: 6 },
  titleAlone: { marginLeft: 10 },
  large: { paddingHorizontal: space.lg, paddingTop: space.lg },
  largeRow: { minHeight: size.target + space.xs, marginRight: -space.sm },
});

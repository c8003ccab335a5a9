// The bottom tabs, with a tinted pill behind the open one. It grows with large text.
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabBarProps extends BottomTabBarProps {
  /** An icon for each route name. */
  icons: Record<string, IconName>;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: TabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={[layout.centred, layout.row]}>
        {state.routes.map(({ key, name, params }, index) => {
          const {
            title = name,
            tabBarBadge,
            tabBarAccessibilityLabel,
          } = descriptors[key]?.options ?? {};
          const selected = index === state.index;
          const tone = selected ? 'primary' : 'secondary';
          const icon = icons[name];
          const open = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!selected && !event.defaultPrevented) navigation.navigate(name, params);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              label={tabBarAccessibilityLabel ?? title}
              testID={`tab-${name.toLowerCase()}`}
              selected={selected}
              onPress={open}
              feedback="fade"
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                {icon && <Icon name={icon} size={24} tone={tone} />}
              </View>
              <Text
                variant="meta"
                tone={tone}
                weight={selected ? 'medium' : 'regular'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
              {!!tabBarBadge && (
                <View style={styles.badge}>
                  <Badge text={tabBarBadge} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  bar: { backgroundColor: colours.card, borderTopWidth: 1, borderColor: colours.hairline },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: radius.lg, overflow: 'hidden' },
  selected: { backgroundColor: colours.primaryTint },
  badge: { position: 'absolute', top: 2, left: '56%' },
}));

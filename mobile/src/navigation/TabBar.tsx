import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CountBadge, withBadge } from '../components/CountBadge';
import { Tappable } from '../components/Tappable';
import { Typography } from '../components/Typography';
import { useUnreadConversations } from '../features/messages/lib/useInbox';
import { SoundBars } from '../features/shell/components/SoundBars';
import { colors, radii, sizes, space } from '../theme/tokens';
import type { TabRoutes } from '../utils/routes';

const icons = {
  Feed: House,
  Grid: LayoutGrid,
  Rooms: AudioLines,
  Map: MapPin,
  Messages: MessageCircle,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const unread = useUnreadConversations();
  const typing = useKeyboardState(keyboard => keyboard.isVisible);

  return typing ? null : (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && reportHeight?.(layout.height)
      }
      style={[
        styles.dock,
        { paddingBottom: Math.max(insets.bottom, space.md) },
      ]}
    >
      <SoundBars />
      <View role="tablist" style={styles.capsule}>
        {state.routes.map(({ key, name }, index) => {
          const Icon = icons[name as keyof TabRoutes];
          const active = index === state.index;
          const badge = name === 'Messages' ? unread : 0;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={active}
              aria-label={withBadge(name, badge)}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <View style={[styles.icon, active && styles.lit]}>
                <Icon
                  size={sizes.icon}
                  color={active ? colors.onLamp : colors.muted}
                />
                <CountBadge count={badge} corner />
              </View>
              <Typography
                variant="label"
                tone={active ? 'lamp' : 'muted'}
                allowFontScaling={false}
              >
                {name}
              </Typography>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    marginHorizontal: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  icon: {
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  lit: { backgroundColor: colors.lamp },
});

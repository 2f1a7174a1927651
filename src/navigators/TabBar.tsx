import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../component/AppText';
import {Glyph} from '../component/Glyph';
import {useText} from '../component/LanguageProvider';
import {usePalette} from '../component/ThemeProvider';
import {Touchable} from '../component/Touchable';
import {fonts, size, space} from '../constant';
import {routeTable} from '../routes/routeTable';

interface TabProps {
  tab: (typeof routeTable.tabs)[number];
  routeKey: string;
  selected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

/** Our own bar, since the library's has a fixed height that clips large text. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: palette.paper,
          borderColor: palette.divider,
        },
      ]}>
      {routeTable.tabs.map((tab, index) => (
        <Tab
          key={tab.id}
          tab={tab}
          routeKey={state.routes[index].key}
          selected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const Tab = memo(({tab, routeKey, selected, navigation}: TabProps) => {
  const label = useText().common.tabs[tab.id];
  const tone = selected ? 'onPaper' : 'onPaperMuted';

  function open() {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(tab.name);
  }

  return (
    <Touchable
      testID={`tab-${tab.id}`}
      aria-label={label}
      selected={selected}
      onPress={open}
      style={styles.tab}>
      <Glyph name={tab.glyph} tone={tone} size={24} />
      <AppText
        variant="tag"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={selected ? styles.selected : styles.idle}>
        {label}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth},
  tab: {
    flex: 1,
    minHeight: size.tabBar,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  selected: {fontFamily: fonts.bold},
  idle: {fontFamily: fonts.medium},
});

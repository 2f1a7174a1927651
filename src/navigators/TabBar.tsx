import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../component/AppText';
import {Glyph} from '../component/Glyph';
import {useText} from '../component/LanguageProvider';
import {usePalette} from '../component/ThemeProvider';
import {Touchable} from '../component/Touchable';
import {fonts, size, space} from '../constant';
import {routeTable} from '../routes/routeTable';

/** Our own bar, since the library's has a fixed height that clips large text. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const palette = usePalette();
  const labels = useText().common.tabs;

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
      {routeTable.tabs.map(({name, id, glyph}, index) => {
        const selected = index === state.index;
        const tone = selected ? 'onPaper' : 'onPaperMuted';
        const onPress = () => {
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index].key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={id}
            testID={`tab-${id}`}
            aria-label={labels[id]}
            selected={selected}
            onPress={onPress}
            style={styles.tab}>
            <Glyph name={glyph} tone={tone} size={24} />
            <AppText
              variant="tag"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={selected ? styles.selected : styles.idle}>
              {labels[id]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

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

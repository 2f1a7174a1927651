import {memo} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {FilterToggle} from '../../component/FilterToggle';
import {FreshnessBanner} from '../../component/FreshnessBanner';
import {GlyphButton} from '../../component/GlyphButton';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {LocationBanner} from '../../component/LocationBanner';
import {MapOverlay} from '../../component/MapOverlay';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useManualRefresh} from '../../hooks/useManualRefresh';

interface MapTopBarProps {
  isSheetOpen: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

export const MapTopBar = memo(({isSheetOpen, onLayout}: MapTopBarProps) => {
  const text = useText();
  const {isRefreshing, refresh} = useManualRefresh();
  const isCrowded = useIsShortScreen() && isSheetOpen;
  return (
    <MapOverlay onLayout={onLayout}>
      <View style={[layout.row, styles.controls]}>
        <FilterToggle fill="background" style={layout.floating} />
        <GlyphButton
          glyph="refresh"
          label={text.feed.refresh}
          fill="card"
          busy={isRefreshing}
          onPress={refresh}
          style={layout.floating}
        />
      </View>
      <FreshnessBanner />
      {!isCrowded && <LocationBanner />}
    </MapOverlay>
  );
});

const styles = StyleSheet.create({
  controls: {justifyContent: 'space-between', pointerEvents: 'box-none'},
});

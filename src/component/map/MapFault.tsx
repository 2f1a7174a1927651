import {StyleSheet, View} from 'react-native';
import {size, space} from '../../constant';
import {Banner} from '../Banner';
import {useText} from '../LanguageProvider';

interface MapFaultProps {
  top: number;
  bottom: number;
  onRedraw: () => void;
}

export function MapFault({top, bottom, onRedraw}: MapFaultProps) {
  const text = useText();
  return (
    <View testID="map-fault" style={[styles.clearPart, {top, bottom}]}>
      <Banner
        glyph="alert"
        message={text.map.fault}
        action={{label: text.map.redraw, onPress: onRedraw}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clearPart: {
    position: 'absolute',
    left: space.lg,
    // The screen's own buttons run down the right.
    right: space.xl + size.touch,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

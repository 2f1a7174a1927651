import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {fonts, space} from '../../constant';
import {mapStyles} from '../../constant/mapStyle';
import {useText} from '../LanguageProvider';
import {useThemeName} from '../ThemeProvider';

interface MapCreditProps {
  bottom: number;
}

export const MapCredit = memo(function MapCreditView({bottom}: MapCreditProps) {
  const text = useText();
  const {land, labels} = mapStyles[useThemeName()];
  return (
    <Text
      maxFontSizeMultiplier={1.3}
      style={[
        styles.credit,
        {bottom, color: labels.street, backgroundColor: land},
      ]}>
      {text.map.credit}
    </Text>
  );
});

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    fontFamily: fonts.regular,
    fontSize: 10,
    lineHeight: 16,
    opacity: 0.9,
    pointerEvents: 'none',
  },
});

import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {GlyphButton} from '../../../component/GlyphButton';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {Squeezable} from '../../../component/Squeezable';
import {StatusTag} from '../../../component/StatusTag';
import {space} from '../../../constant';
import type {LiveStation} from '../../../core/stations';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

interface SheetHeadingProps {
  name: string;
  station: LiveStation | undefined;
  onClose: () => void;
}

export function SheetHeading({name, station, onClose}: SheetHeadingProps) {
  const text = useText();
  useAnnouncement(name);
  return (
    <View style={styles.heading}>
      <View style={[layout.wrappingRow, layout.fill]}>
        <Squeezable downTo={130}>
          <AppText variant="heading" role="heading">
            {name}
          </AppText>
        </Squeezable>
        {station && <StatusTag station={station} />}
      </View>
      <GlyphButton
        glyph="close"
        label={text.common.close}
        tone="muted"
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The close button's empty margin may overhang the page's.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
  },
});

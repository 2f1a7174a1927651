import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Button} from '../../../component/Button';
import {Facts} from '../../../component/Facts';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {space} from '../../../constant';
import type {LiveStation} from '../../../core/stations';
import {useWalk} from '../../../hooks/useWalk';
import {useWalkFacts} from '../../../hooks/useWalkFacts';

interface LeadStationProps {
  station: LiveStation;
  caption: string | false;
  onGo: () => void;
}

export function LeadStation({station, caption, onGo}: LeadStationProps) {
  const text = useText();
  const walkFacts = useWalkFacts(useWalk(station));
  return (
    <View style={[layout.row, styles.lead]}>
      <View accessible style={layout.fill}>
        {caption && (
          <AppText variant="tag" tone="muted">
            {caption}
          </AppText>
        )}
        <AppText variant="strong">{station.name}</AppText>
        <Facts facts={[...walkFacts, text.station.ebikes(station.ebikes)]} />
      </View>
      <Button label={text.home.go} onPress={onGo} style={styles.go} />
    </View>
  );
}

const styles = StyleSheet.create({
  lead: {paddingTop: space.sm, paddingBottom: space.md},
  go: {minWidth: 74},
});

import {ScrollView, StyleSheet, type LayoutChangeEvent} from 'react-native';
import {FreshnessBanner} from '../../../component/FreshnessBanner';
import {MapOverlay} from '../../../component/MapOverlay';
import {space} from '../../../constant';
import type {StationBoard} from '../../../core/stations';
import {currentLeg, type RoutePlan, type Trip} from '../../../core/trip';
import {NextStep} from './NextStep';
import {TripWarning} from './TripWarning';

interface TripOverlayProps {
  trip: Trip;
  board: StationBoard;
  onSwitch: (plan: RoutePlan) => void;
  onShowSteps: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function TripOverlay({
  trip,
  board,
  onSwitch,
  onShowSteps,
  onLayout,
}: TripOverlayProps) {
  return (
    <MapOverlay onLayout={onLayout} style={styles.overlay}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.notices}>
        <TripWarning trip={trip} board={board} onSwitch={onSwitch} />
        {currentLeg(trip) && <NextStep trip={trip} onPress={onShowSteps} />}
        <FreshnessBanner />
      </ScrollView>
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: {maxHeight: '66%'},
  // Room inside the scroller for the notices' shadows.
  scroller: {margin: -space.sm},
  notices: {gap: space.sm, padding: space.sm},
});

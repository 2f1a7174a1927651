import {ScrollView, StyleSheet, type LayoutChangeEvent} from 'react-native';
import {FreshnessBanner} from '../../../component/FreshnessBanner';
import {LocationBanner} from '../../../component/LocationBanner';
import {MapOverlay} from '../../../component/MapOverlay';
import {space} from '../../../constant';
import type {StationBoard} from '../../../core/stations';
import {currentLeg, type Trip} from '../../../core/trip';
import type {TripControls} from '../useTrip';
import {NextStep} from './NextStep';
import {TripWarning} from './TripWarning';

interface TripOverlayProps {
  trip: Trip;
  board: StationBoard;
  controls: TripControls;
  onShowSteps: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function TripOverlay({
  trip,
  board,
  controls,
  onShowSteps,
  onLayout,
}: TripOverlayProps) {
  return (
    <MapOverlay onLayout={onLayout} style={styles.overlay}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.notices}>
        <TripWarning trip={trip} board={board} controls={controls}>
          {currentLeg(trip) && <NextStep trip={trip} onPress={onShowSteps} />}
        </TripWarning>
        <FreshnessBanner />
        <LocationBanner />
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

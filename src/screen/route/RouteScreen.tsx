import {useRoute, type RouteProp} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {layout} from '../../component/layout';
import {currentLeg} from '../../core/trip';
import {useBoard} from '../../hooks/feed';
import {useHasElapsed} from '../../hooks/useHasElapsed';
import {useServices} from '../../hooks/useServices';
import type {RouteName, StackParams} from '../../routes/routeNames';
import {TripOverlay} from './overlay/TripOverlay';
import {Arrival} from './panel/Arrival';
import {NoRoute} from './panel/NoRoute';
import {UnderWay} from './panel/UnderWay';
import {TripMap} from './TripMap';
import {usePlannedTrip} from './usePlannedTrip';
import {useRouteLayout} from './useRouteLayout';
import {useTrip} from './useTrip';

// Most routes are found sooner, and drawing a wait would only delay them.
const PATIENCE_MS = 400;

export function RouteScreen() {
  const {target, mode} =
    useRoute<RouteProp<StackParams, RouteName.Route>>().params;
  const {display} = useServices();
  const board = useBoard();
  const {planned, failure, retry} = usePlannedTrip(target, mode);
  const {trip, controls} = useTrip(planned?.plan);
  const isSlow = useHasElapsed(trip ? null : PATIENCE_MS);
  const isRouteless = !trip && (isSlow || failure !== null);
  const [hasScanned, setHasScanned] = useState(false);

  const isUnderWay = trip !== null && currentLeg(trip) !== null;
  useEffect(
    () => (isUnderWay ? display.keepAwake() : undefined),
    [isUnderWay, display],
  );
  const {height, insets, placement, onOverlayLayout, togglePanel} =
    useRouteLayout(isUnderWay ? trip.legs.length : 0);

  return (
    <View style={layout.fill}>
      <TripMap
        target={trip?.target ?? target}
        trip={trip}
        isRouteless={isRouteless}
        insets={insets}
        height={height}
      />
      {/* After a scan, the e-bike that goes missing is the rider's own. */}
      {trip && board && !hasScanned && (
        <TripOverlay
          trip={trip}
          board={board}
          controls={controls}
          onShowSteps={togglePanel}
          onLayout={onOverlayLayout}
        />
      )}
      {isRouteless && (
        <NoRoute
          placement={placement}
          target={target}
          failure={failure}
          onRetry={retry}
        />
      )}
      {isUnderWay && (
        <UnderWay
          placement={placement}
          trip={trip}
          noRide={trip.target.id === target.id ? planned?.noRide : undefined}
          onFinishLeg={controls.finishLeg}
        />
      )}
      {trip && !isUnderWay && (
        <Arrival
          key={trip.target.id}
          placement={placement}
          target={trip.target}
          onScan={() => setHasScanned(true)}
        />
      )}
    </View>
  );
}

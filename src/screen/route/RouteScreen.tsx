import {useRoute, type RouteProp} from '@react-navigation/native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {layout} from '../../component/layout';
import {
  Sheet,
  SHEET_HANDLE_HEIGHT,
  type SheetControls,
} from '../../component/Sheet';
import {space} from '../../constant';
import {currentLeg} from '../../core/trip';
import {useBoard} from '../../hooks/feed';
import {useMeasuredHeight} from '../../hooks/useMeasuredHeight';
import {useServices} from '../../hooks/useServices';
import type {RouteName, StackParams} from '../../routes/routeNames';
import {Arrival} from './panel/Arrival';
import {NoRoute} from './panel/NoRoute';
import {StepList} from './panel/StepList';
import {TripSummary} from './panel/TripSummary';
import {TripMap} from './TripMap';
import {usePlannedTrip} from './usePlannedTrip';
import {useTrip} from './useTrip';
import {TripOverlay} from './overlay/TripOverlay';

const USUAL_SUMMARY_HEIGHT = 200;
const USUAL_OVERLAY_HEIGHT = 90;
const GLIMPSE_OF_STEPS = 96;
const MOST_OF_SCREEN_AT_REST = 0.46;

export function RouteScreen() {
  const {target, mode} =
    useRoute<RouteProp<StackParams, RouteName.Route>>().params;
  const {display} = useServices();
  const board = useBoard();
  const {planned, failure, retry} = usePlannedTrip(target, mode);
  const {trip, controls} = useTrip(planned?.plan);

  const [hasScanned, setHasScanned] = useState(false);

  const isUnderWay = trip !== null && currentLeg(trip) !== null;
  useEffect(
    () => (isUnderWay ? display.keepAwake() : undefined),
    [isUnderWay, display],
  );

  const panel = useRef<SheetControls>(null);
  const safeArea = useSafeAreaInsets();
  const {height} = useSafeAreaFrame();
  const [top, onOverlayLayout] = useMeasuredHeight(
    safeArea.top + USUAL_OVERLAY_HEIGHT,
  );
  const [summaryHeight, onSummaryLayout] =
    useMeasuredHeight(USUAL_SUMMARY_HEIGHT);
  const fullHeight = height - safeArea.top - space.md;
  const bottom = Math.min(
    SHEET_HANDLE_HEIGHT +
      summaryHeight +
      (isUnderWay ? GLIMPSE_OF_STEPS : space.xl) +
      safeArea.bottom,
    isUnderWay ? Math.round(height * MOST_OF_SCREEN_AT_REST) : Infinity,
    height - top - space.sm,
  );
  const insets = useMemo(() => ({top, bottom}), [top, bottom]);
  const snapPoints = useMemo(
    () => (isUnderWay ? [bottom, fullHeight] : [bottom]),
    [isUnderWay, bottom, fullHeight],
  );

  return (
    <View style={layout.fill}>
      <TripMap
        target={trip?.target ?? target}
        trip={trip}
        insets={insets}
        height={height}
      />
      {/* After a scan, the e-bike that goes missing is the rider's own. */}
      {trip && board && !hasScanned && (
        <TripOverlay
          trip={trip}
          board={board}
          controls={controls}
          onShowSteps={() => panel.current?.expand()}
          onLayout={onOverlayLayout}
        />
      )}
      <Sheet
        ref={panel}
        testID="route-panel"
        enableDynamicSizing={false}
        snapPoints={snapPoints}>
        <View onLayout={onSummaryLayout} style={layout.stack}>
          {!trip && (
            <NoRoute target={target} failure={failure} onRetry={retry} />
          )}
          {trip && !isUnderWay && (
            <Arrival
              key={trip.target.id}
              target={trip.target}
              onScan={() => setHasScanned(true)}
            />
          )}
          {isUnderWay && (
            <TripSummary
              trip={trip}
              noRide={
                trip.target.id === target.id ? planned?.noRide : undefined
              }
              onFinishLeg={controls.finishLeg}
            />
          )}
        </View>
        {isUnderWay && <StepList trip={trip} />}
        <View style={{height: safeArea.bottom}} />
      </Sheet>
    </View>
  );
}

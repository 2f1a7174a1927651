import {memo, useMemo} from 'react';
import type {LatLon} from '../../../core/geo';
import type {WorldPoint} from '../../../core/map';
import {markerKey, type MarkerSource, type Stage} from '../../../core/map/view';
import type {Rig} from '../camera/rig';
import {useStaged} from '../useStaged';
import {ClusterPin} from './ClusterPin';
import {StationPin} from './StationPin';
import {useDrawnMarkers} from './useDrawnMarkers';

interface MarkersProps {
  rig: Rig;
  stage: Stage;
  source: MarkerSource;
  rider: LatLon | null;
  dimmed: boolean;
  onOpenStation: (stationId: string) => void;
  onOpenCluster: (cluster: WorldPoint) => void;
}

export const Markers = memo(function MarkersView({
  rig,
  stage,
  source,
  rider,
  dimmed,
  onOpenStation,
  onOpenCluster,
}: MarkersProps) {
  const markers = useDrawnMarkers(stage, source);
  // Counts are dealt out at rest, or they would flicker all through a pan.
  const rest = useStaged(stage, state => state.lastRest);
  const countedIds = useMemo(
    () =>
      rest ? source.countedIds(rest.camera, rest.viewport, rider) : new Set(),
    [source, rest, rider],
  );

  return markers.map(marker =>
    marker.kind === 'station' ? (
      <StationPin
        key={markerKey(marker)}
        rig={rig}
        x={marker.x}
        y={marker.y}
        id={marker.station.id}
        name={marker.station.name}
        category={marker.station.category}
        ebikes={marker.station.ebikes}
        featured={marker.featured}
        counted={countedIds.has(marker.station.id)}
        dimmed={dimmed}
        onOpen={onOpenStation}
      />
    ) : (
      <ClusterPin
        key={markerKey(marker)}
        rig={rig}
        x={marker.x}
        y={marker.y}
        stations={marker.stations}
        free={marker.free}
        dimmed={dimmed}
        onOpen={onOpenCluster}
      />
    ),
  );
});

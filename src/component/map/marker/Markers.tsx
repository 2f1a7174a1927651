import {memo} from 'react';
import type {WorldPoint} from '../../../core/map';
import type {Marker} from '../../../core/map/view';
import type {Rig} from '../camera/rig';
import {ClusterPin} from './ClusterPin';
import {StationPin} from './StationPin';

interface MarkersProps {
  rig: Rig;
  markers: readonly Marker[];
  countedIds: ReadonlySet<string>;
  dimmed: boolean;
  onOpenStation: (stationId: string) => void;
  onOpenCluster: (cluster: WorldPoint) => void;
}

export const Markers = memo(function MarkersView({
  rig,
  markers,
  countedIds,
  dimmed,
  onOpenStation,
  onOpenCluster,
}: MarkersProps) {
  return markers.map(marker =>
    marker.kind === 'station' ? (
      <StationPin
        key={`station ${marker.station.id}`}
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
        key={`cluster ${marker.id}`}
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

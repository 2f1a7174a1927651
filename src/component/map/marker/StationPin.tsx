import {memo} from 'react';
import type {WorldPoint} from '../../../core/map';
import {FEATURED_SCALE, stationTarget} from '../../../core/map/view';
import type {LiveStation} from '../../../core/stations';
import {useText} from '../../LanguageProvider';
import type {Rig} from '../camera/rig';
import {asButton} from '../../asButton';
import {FreeBadge} from './FreeBadge';
import {PaidMarker} from './PaidMarker';
import {Pin} from './Pin';

/** Plain values, so that a poll redraws only the markers that look different. */
interface StationPinProps
  extends WorldPoint, Pick<LiveStation, 'id' | 'name' | 'category' | 'ebikes'> {
  rig: Rig;
  featured: boolean;
  counted: boolean;
  dimmed: boolean;
  onOpen: (stationId: string) => void;
}

export const StationPin = memo(function StationPinView({
  id,
  name,
  category,
  ebikes,
  featured,
  counted,
  onOpen,
  ...pin
}: StationPinProps) {
  const text = useText();
  const isFree = category === 'free';
  const paidLevel = counted ? 'counted' : 'paid';
  const level = isFree ? 'free' : paidLevel;
  return (
    <Pin
      {...pin}
      {...asButton(text.map.station(name, ebikes, isFree), () => onOpen(id))}
      testID={`marker-${id}`}
      level={featured ? 'featured' : level}
      target={stationTarget(category, ebikes, featured)}>
      {isFree ? (
        <FreeBadge
          count={ebikes}
          scale={featured ? FEATURED_SCALE : 1}
          highlighted={featured}
        />
      ) : (
        <PaidMarker
          count={counted || featured ? ebikes : null}
          highlighted={featured}
        />
      )}
    </Pin>
  );
});

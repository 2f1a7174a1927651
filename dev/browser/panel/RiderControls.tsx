import {computeDestinationPoint} from 'geolib';
import type {KeyboardEvent} from 'react';
import type {Phone, PhoneState} from '../standIns';
import {parsePoint} from '../switches';
import {Choice} from './Choice';
import type {Rider} from './rider';

const NUDGE_M = 50;
const NUDGES = [
  {arrow: '←', name: 'west', bearing: 270},
  {arrow: '↑', name: 'north', bearing: 0},
  {arrow: '↓', name: 'south', bearing: 180},
  {arrow: '→', name: 'east', bearing: 90},
];
const LOCATION_STATES = {
  precise: 'Precise',
  approximate: 'Approximate',
  nofix: 'No fix',
  denied: 'Denied',
  blocked: 'Blocked',
};

interface RiderControlsProps {
  phone: Phone;
  rider: Rider;
  state: PhoneState;
}

export function RiderControls({phone, rider, state}: RiderControlsProps) {
  const {position} = state;
  const pointText = `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`;

  function nudge(bearing: number) {
    const next = computeDestinationPoint(position, NUDGE_M, bearing);
    rider.jumpTo({lat: next.latitude, lon: next.longitude});
  }

  function moveOnEnter({
    key,
    currentTarget: field,
  }: KeyboardEvent<HTMLInputElement>) {
    field.setCustomValidity('');
    if (key !== 'Enter') {
      return;
    }
    const point = parsePoint(field.value);
    if (point) {
      rider.jumpTo(point);
    } else {
      field.setCustomValidity(
        `Give LAT, LON in degrees, such as ${pointText}.`,
      );
      field.reportValidity();
    }
  }

  return (
    <section>
      <h2>Rider</h2>
      <Choice
        label="Location"
        options={LOCATION_STATES}
        value={state.locationState}
        onChange={locationState => phone.leaveAndReturn({locationState})}
      />
      <label className="row">
        <span>Point</span>
        <input
          key={pointText}
          defaultValue={pointText}
          onKeyDown={moveOnEnter}
        />
      </label>
      <div className="row">
        <span>Nudge</span>
        {NUDGES.map(({arrow, name, bearing}) => (
          <button
            key={name}
            aria-label={`${NUDGE_M} m ${name}`}
            onClick={() => nudge(bearing)}>
            {arrow}
          </button>
        ))}
      </div>
    </section>
  );
}

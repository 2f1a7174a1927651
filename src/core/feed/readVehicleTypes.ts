import {readEnvelope} from './envelope';
import {FeedError} from './FeedError';
import {toKeyword, toRecords, toText, type Fields} from './values';

export const VEHICLE_KINDS = ['classic', 'ebike', 'other'] as const;

export type VehicleKind = (typeof VEHICLE_KINDS)[number];

/** By vehicle type id. */
export type VehicleKinds = ReadonlyMap<string, VehicleKind>;

const NOT_A_BIKE = /^(scooter.*|moped|car|other)$/;

/** Null for a type that GBFS does not define, which may yet be a classic. */
function kindOf(type: Fields): VehicleKind | null {
  const form = toKeyword(type.form_factor);
  if (!form.endsWith('bicycle')) {
    return NOT_A_BIKE.test(form) ? 'other' : null;
  }
  const propulsion = toKeyword(type.propulsion_type);
  if (propulsion === 'human') {
    return 'classic';
  }
  return propulsion.startsWith('electric') ? 'ebike' : null;
}

export function readVehicleTypes(text: string): VehicleKinds {
  const kinds = new Map<string, VehicleKind>();
  for (const type of toRecords(readEnvelope(text).data.vehicle_types)) {
    const id = toText(type.vehicle_type_id);
    const kind = kindOf(type);
    if (id && kind) {
      kinds.set(id, kind);
    }
  }
  if (kinds.size === 0) {
    throw new FeedError('unreadable');
  }
  return kinds;
}

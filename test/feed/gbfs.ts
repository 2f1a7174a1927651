export type Row = Record<string, unknown>;

export const NOW_S = 1_800_000_000;

export function infoRow(id: unknown, fields: Row = {}): Row {
  return {
    station_id: id,
    name: `Station ${id}`,
    lat: 40.7,
    lon: -74,
    capacity: 20,
    ...fields,
  };
}

/** A free station with two e-bikes, unless `fields` says otherwise. */
export function statusRow(id: unknown, fields: Row = {}): Row {
  return {
    station_id: id,
    num_bikes_available: 2,
    num_ebikes_available: 2,
    num_docks_available: 9,
    is_renting: 1,
    is_returning: 1,
    ...fields,
  };
}

export function gbfsFile(data: unknown, fields: Row = {}): string {
  return JSON.stringify({last_updated: NOW_S, ttl: 60, data, ...fields});
}

export function stationFile(stations: unknown[], fields: Row = {}): string {
  return gbfsFile({stations}, fields);
}

export const VEHICLE_TYPES_FILE = gbfsFile({
  vehicle_types: [
    ['classic', 'bicycle', 'human'],
    ['ebike', 'bicycle', 'electric_assist'],
    ['scooter', 'scooter_standing', 'electric'],
  ].map(([vehicle_type_id, form_factor, propulsion_type]) => ({
    vehicle_type_id,
    form_factor,
    propulsion_type,
  })),
});

export function perType(counts: Record<string, unknown>): Row {
  return {
    vehicle_types_available: Object.entries(counts).map(
      ([vehicle_type_id, count]) => ({vehicle_type_id, count}),
    ),
  };
}

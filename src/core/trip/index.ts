export * from './arrival';
export * from './backups';
export {planTrip, type NoRideReason, type PlannedTrip} from './bikeNearby';
export {newsOf, threatsTo, type TargetNews, type Threat} from './changes';
export * from './follow';
export {
  hasRide,
  routeLeg,
  totalOf,
  type Leg,
  type RoutePlan,
  type TripMode,
} from './plan';
export * from './progress';

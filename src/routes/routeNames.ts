import type {NavigatorScreenParams} from '@react-navigation/native';
import type {LiveStation} from '../core/stations';
import type {TripMode} from '../core/trip';

export enum RouteName {
  FirstRun = 'FirstRun',
  Tabs = 'Tabs',
  Route = 'Route',
  Map = 'Map',
  Nearby = 'Nearby',
  Saved = 'Saved',
  Settings = 'Settings',
}

export type TabParams = {
  [RouteName.Map]: {stationId?: string} | undefined;
  [RouteName.Nearby]: undefined;
  [RouteName.Saved]: undefined;
  [RouteName.Settings]: undefined;
};

export type StackParams = {
  [RouteName.FirstRun]: undefined;
  [RouteName.Tabs]: NavigatorScreenParams<TabParams> | undefined;
  [RouteName.Route]: {target: LiveStation; mode: TripMode};
};

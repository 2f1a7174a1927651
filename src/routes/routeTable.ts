import {FirstRunScreen} from '../screen/firstRun/FirstRunScreen';
import {MapScreen} from '../screen/map/MapScreen';
import {NearbyScreen} from '../screen/nearby/NearbyScreen';
import {RouteScreen} from '../screen/route/RouteScreen';
import {SavedScreen} from '../screen/saved/SavedScreen';
import {SettingsScreen} from '../screen/settings/SettingsScreen';
import {RouteName} from './routeNames';

export const routeTable = {
  beforeTabs: [{name: RouteName.FirstRun, component: FirstRunScreen}],
  tabs: [
    {name: RouteName.Map, component: MapScreen, id: 'map', glyph: 'map'},
    {
      name: RouteName.Nearby,
      component: NearbyScreen,
      id: 'nearby',
      glyph: 'list',
    },
    {name: RouteName.Saved, component: SavedScreen, id: 'saved', glyph: 'star'},
    {
      name: RouteName.Settings,
      component: SettingsScreen,
      id: 'settings',
      glyph: 'settings',
    },
  ],
  overTabs: [{name: RouteName.Route, component: RouteScreen}],
} as const;

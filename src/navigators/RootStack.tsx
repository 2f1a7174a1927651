import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {usePalette} from '../component/ThemeProvider';
import {useSetting} from '../redux';
import {RouteName, type StackParams} from '../routes/routeNames';
import {routeTable} from '../routes/routeTable';
import {BottomTabs} from './BottomTabs';

const Stack = createNativeStackNavigator<StackParams>();

const mainRoutes = [
  {name: RouteName.Tabs, component: BottomTabs},
  ...routeTable.overTabs,
] as const;

export function RootStack() {
  const {background} = usePalette();
  const [onboarded] = useSetting('onboarded');
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // Or iOS 26 would end a trip on any rightward pan of its map.
          fullScreenGestureEnabled: false,
          animation: reducedMotion ? 'none' : 'default',
        }}>
        {(onboarded ? mainRoutes : routeTable.beforeTabs).map(
          ({name, component}) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

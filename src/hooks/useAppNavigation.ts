import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type ParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};
type TabName =
  NonNullable<ParamList['Tabs']> extends NavigatorScreenParams<infer Tabs> ? keyof Tabs : never;

/** The root stack's typed `navigate`, `push`, `replace`, `popTo` and `goBack`. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<ParamList>>();
}

/** The parameters of the current route, which `routeName` must name. */
export function useRouteParams<Name extends keyof ParamList>(routeName: Name): ParamList[Name] {
  const route = useRoute<RouteProp<ParamList>>();
  if (route.name !== routeName) {
    throw new Error(`useRouteParams('${routeName}') was called in the route ${route.name}`);
  }
  return route.params as ParamList[Name];
}

/** Returns a function that closes every pushed screen and shows a tab of the current mode. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useAppNavigation();
  return (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}

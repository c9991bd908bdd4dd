import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

const WIZARD_ROUTE_NAMES = ['calculator/[type]', 'quotes/[id]/add-solar', 'quotes/[id]/copy'];

/** Removes the wizard under a saved result, so that "Back" returns to where the user started. */
export function useCloseFinishedWizard(isSaved: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    const state = navigation.getState();
    if (!isSaved || !state) return;

    const wizardRoute = state.routes.findLast((route) => WIZARD_ROUTE_NAMES.includes(route.name));
    if (!wizardRoute) return;

    const routes = state.routes.filter((route) => route !== wizardRoute);
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }, [isSaved, navigation]);
}

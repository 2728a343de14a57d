import { router, useNavigation, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { endSignInFlow } from '@/entities/session';

const SIGN_IN_ROUTE_NAMES = ['sign-in', 'register', 'reset-password'];

/** Ends the sign-in flow when the last of its screens has closed. Mount it once. */
export function useSignInFlowEnd(): void {
  const [routeName] = useSegments();
  const isSigningIn = SIGN_IN_ROUTE_NAMES.includes(routeName);
  useEffect(() => (isSigningIn ? endSignInFlow : undefined), [isSigningIn]);
}

/** Once `isSignedIn`, returns to the screen that the sign-in screens were opened from. */
export function useCloseSignInScreens(isSignedIn: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isSignedIn) return;
    const routes = navigation.getState()?.routes ?? [];
    const screenCount = routes.filter((route) => SIGN_IN_ROUTE_NAMES.includes(route.name)).length;
    if (screenCount > 0) router.dismiss(screenCount);
  }, [isSignedIn, navigation]);
}

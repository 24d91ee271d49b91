import { useNavigationState, type Route } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { isTabName } from './TabBar';

function getPlotId({ params }: Route<string>): string | undefined {
  return params && 'plotId' in params ? String(params.plotId) : undefined;
}

/**
 * Gives detail screens the lifetime that a stack would; a tab navigator never unmounts a screen.
 * A tab stays mounted. A feed stays mounted, with its scroll position, under the other screens of
 * its plot. Every other screen exists only while it has the focus, and only for one set of params.
 */
export function ScreenLifetime({ route, children }: { route: Route<string>; children: ReactNode }) {
  const isFeed = route.name === 'Feed';
  const isMounted = useNavigationState(({ routes, index }) => {
    const focusedRoute = routes[index];
    if (isTabName(route.name) || focusedRoute?.key === route.key) return true;
    return isFeed && !!focusedRoute && getPlotId(focusedRoute) === getPlotId(route);
  });
  if (!isMounted) return null;
  return (
    <Fragment key={isFeed ? getPlotId(route) : JSON.stringify(route.params)}>{children}</Fragment>
  );
}

import {StackActions, useNavigationContainerRef} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {subscribeKey} from 'valtio/vanilla/utils';
import {DRAFT_ROUTES, type RouteParams} from '../screens/routes';
import type {Draft} from '../store/draft';
import {useStore} from '../store/hooks';

const DRAFT_ROUTE_NAMES: string[] = Object.values(DRAFT_ROUTES);

type Route = {name: string};

/** Returns `routes` with the screen of `draft`, and of no other draft, on top. */
function replaceDraftRoute(routes: readonly Route[], draft: Draft | null): Route[] {
  const baseRoutes = routes.filter(route => !DRAFT_ROUTE_NAMES.includes(route.name));
  return draft === null ? baseRoutes : [...baseRoutes, {name: DRAFT_ROUTES[draft.kind]}];
}

/**
 * Returns the props that keep a `NavigationContainer` in step with the draft: setting a draft
 * opens its screen, also after an unlock, and leaving that screen discards the draft.
 */
export function useDraftNavigation() {
  const {state, discardDraft} = useStore();
  const ref = useNavigationContainerRef<RouteParams>();
  const [initialState] = useState(() => ({
    routes: replaceDraftRoute([{name: 'AccountList'}], state.draft),
  }));

  const showDraft = useCallback(() => {
    const routes = ref.getRootState()?.routes ?? [];
    const nextRoutes = replaceDraftRoute(routes, state.draft);
    if (ref.isReady() && nextRoutes.at(-1)?.name !== routes.at(-1)?.name) {
      ref.reset({index: nextRoutes.length - 1, routes: nextRoutes});
    }
  }, [ref, state]);

  useEffect(() => subscribeKey(state, 'draft', showDraft, true), [state, showDraft]);

  useEffect(() => {
    function showList(addedAccountId: string | null): void {
      if (addedAccountId !== null && state.draft === null && ref.canGoBack()) {
        ref.dispatch(StackActions.popToTop());
      }
    }
    return subscribeKey(state, 'addedAccountId', showList, true);
  }, [ref, state]);

  function discardClosedDraft(): void {
    if (state.draft !== null && ref.getCurrentRoute()?.name !== DRAFT_ROUTES[state.draft.kind]) {
      discardDraft();
    }
  }

  return {ref, initialState, onReady: showDraft, onStateChange: discardClosedDraft};
}

import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { loadRecommendations, selectHasLoadedRecommendations } from '@/store/recommendations';

/** Loads a plot's recommendations from the cache, and returns whether they are in the store. */
export function useHasLoadedRecommendations(plotId: string): boolean {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(loadRecommendations(plotId)), [dispatch, plotId]);
  return useAppSelector((state) => selectHasLoadedRecommendations(state, plotId));
}

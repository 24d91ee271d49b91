import { useEffect, useMemo, useState } from 'react';
import type { ClientError } from '@/store/errors';
import { selectUnsentMessages, type FeedMessage } from '@/store/feed';
import { queryHistory, selectHistoryVersion, selectIsHistoryComplete } from '@/store/history';
import { listTreatments, selectRecommendationMessages } from '@/store/recommendations';
import { useAppDispatch, useAppSelector } from './useStore';

const REPORT_PAGE_SIZE = 100;

function isReport({ senderKind, event }: FeedMessage): boolean {
  return senderKind === 'farmer' && event === null;
}

/** A plot's history in `season` (`null` for all), from the cache and the outbox, latest first. */
export function usePlotHistory(plotId: string, season: string | null) {
  const dispatch = useAppDispatch();
  const version = useAppSelector((state) => selectHistoryVersion(state, plotId));
  const isComplete = useAppSelector((state) => selectIsHistoryComplete(state, plotId));
  const unsentMessages = useAppSelector((state) => selectUnsentMessages(state, plotId));
  const allRecommendations = useAppSelector((state) => selectRecommendationMessages(state, plotId));
  const [reportLimit, setReportLimit] = useState(REPORT_PAGE_SIZE);
  const [cached, setCached] = useState<{ seasons: string[]; reports: FeedMessage[] }>();
  const [error, setError] = useState<ClientError | null>(null);
  const [loadedQueryId, setLoadedQueryId] = useState<string>();
  const queryId = [plotId, season].join();

  useEffect(() => {
    let isCurrent = true;
    void dispatch(queryHistory({ plotId, season, reportLimit })).then((action) => {
      if (!isCurrent) return;
      const isFulfilled = queryHistory.fulfilled.match(action);
      setCached(isFulfilled ? action.payload : undefined);
      setError(isFulfilled ? null : action.error);
      setLoadedQueryId(queryId);
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, plotId, season, queryId, reportLimit, version]);

  const lists = useMemo(() => {
    const isListed = (message: FeedMessage) =>
      message.plotId === plotId && (season === null || message.season === season);
    const seasons = new Set([
      ...unsentMessages.map((message) => message.season),
      ...(cached?.seasons ?? []),
    ]);
    const recommendations = allRecommendations.filter(isListed).reverse();
    return {
      seasons: [...seasons].sort().reverse(),
      reports: [...unsentMessages.filter(isReport).reverse(), ...(cached?.reports ?? [])].filter(
        isListed,
      ),
      recommendations,
      treatments: recommendations.flatMap((message) => listTreatments(message)),
    };
  }, [plotId, season, cached, unsentMessages, allRecommendations]);

  return {
    ...lists,
    isLoading: loadedQueryId !== queryId,
    /** `false` while older messages are still to be fetched. */
    isComplete,
    error,
    loadMoreReports: () => {
      if (cached?.reports.length === reportLimit) setReportLimit(reportLimit + REPORT_PAGE_SIZE);
    },
  };
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useWording } from '../contexts/LanguageContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { NO_WORDS } from '../services/news/newsWords.js';
import { useSignInFirst } from './account.js';
import { useCatalogueById } from './catalogue.js';
import { showToast, useAction } from './feedback.js';
import { useAccountPreference } from './preferences.js';
import { NONE, useOwnQuery } from './queries.js';

const READ_MARKS_KEPT = 1000;

const latestArrival = ({ articles }) =>
  articles.reduce((latest, { arrivedAt }) => Math.max(latest, arrivedAt), 0);

export const useFeed = () => useQuery(useServices().feed.query());

export function useLoadOlder(size) {
  const { feed } = useServices();
  return useMutation({ mutationFn: () => feed.loadOlder(size) });
}

export const useNewsWordsQuery = () => useOwnQuery(useServices().newsWords.query);

export const useNewsWords = () => useNewsWordsQuery().data ?? NO_WORDS;

export const useSavedArticles = () => useOwnQuery(useServices().savedArticles.query);

export function useSourceName({ sourceId, sourceName = '' }) {
  return useCatalogueById('newsSources').get(sourceId)?.name ?? sourceName;
}

export function useReadMarks() {
  const [storedIds, setReadIds] = useAccountPreference('readArticleIds');
  const readIds = Array.isArray(storedIds) ? storedIds : NONE;
  const [readUpTo = -1, markAllReadUpTo] = useAccountPreference('readArticlesUpTo');
  const read = useMemo(() => new Set(readIds), [readIds]);
  return {
    isRead: ({ id, arrivedAt }) => read.has(id) || arrivedAt <= readUpTo,
    markRead: ({ id }) => read.has(id) || setReadIds([...readIds, id].slice(-READ_MARKS_KEPT)),
    markAllReadUpTo,
  };
}

export function useArticleSaving(article) {
  const { t } = useWording();
  const { savedArticles } = useServices();
  const signInFirst = useSignInFirst();
  const sourceName = useSourceName(article);
  const isSaved = (useSavedArticles().data ?? NONE).some(({ id }) => id === article.id);

  const save = useAction(() => savedArticles.save({ ...article, sourceName }), {
    onSuccess: () => showToast(t('news.saved')),
  });
  const remove = useAction(() => savedArticles.remove(article), {
    onSuccess: () =>
      showToast(t('news.unsaved'), { label: t('common.undo'), onPress: save.mutate }),
  });
  const next = isSaved ? remove : save;
  return { isSaved, isBusy: next.isPending, toggle: signInFirst(() => next.mutate()) };
}

/** The feed, with articles that arrive after `shownUpTo` held back until the reader asks for them. */
export function useSteadyFeed() {
  const { catalogue } = useServices();
  const query = useFeed();
  const [shownUpTo, setShownUpTo] = useState(null);
  if (shownUpTo === null && query.data?.articles.length > 0)
    setShownUpTo(latestArrival(query.data));

  return {
    query,
    shownUpTo,
    reveal: () => setShownUpTo(latestArrival(query.data)),
    async refresh() {
      const [{ data }] = await Promise.all([query.refetch(), catalogue.refresh()]);
      if (data?.articles.length > 0) setShownUpTo(latestArrival(data));
    },
  };
}

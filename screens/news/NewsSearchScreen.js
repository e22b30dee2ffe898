import { useDeferredValue, useMemo, useState } from 'react';
import { Screen } from '../../components/Screen.js';
import { SearchBox } from '../../components/SearchBox.js';
import { EmptyState, Loaded } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useFeed, useLoadOlder, useNewsWords } from '../../hooks/news.js';
import { SEARCH_DEPTH } from '../../services/news/feed.js';
import { filterArticles } from '../../utils/articles.js';
import { ArticleList } from './ArticleList.js';
import { LookFurther } from './LookFurther.js';

function Results({ feed, query }) {
  const { t } = useWording();
  const { mute } = useNewsWords();
  const loadingOlder = useLoadOlder(SEARCH_DEPTH);
  const matches = useMemo(
    () => filterArticles(feed.articles, { query, mute }),
    [feed.articles, query, mute],
  );
  return (
    <ArticleList
      articles={matches}
      resetOn={query}
      empty={<EmptyState icon="magnify" title={t('news.noMatch')} />}
      footer={<LookFurther feed={feed} loadingOlder={loadingOlder} />}
    />
  );
}

export function NewsSearchScreen() {
  const { t } = useWording();
  const feedQuery = useFeed();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <Screen
      title={t('news.search')}
      toolbar={
        <SearchBox autoFocus label={t('news.searchLabel')} value={typed} onChange={setTyped} />
      }
    >
      {query === '' ? (
        <EmptyState icon="magnify" title={t('news.searchPrompt')} hint={t('news.searchHint')} />
      ) : (
        <Loaded query={feedQuery}>{(feed) => <Results feed={feed} query={query} />}</Loaded>
      )}
    </Screen>
  );
}

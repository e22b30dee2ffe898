import { useNavigation } from '@react-navigation/native';
import { japanDay } from '@sabacho/functions/models/time.js';
import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { CardList } from '../../components/CardList.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useNow } from '../../hooks/clock.js';
import { useReadMarks } from '../../hooks/news.js';
import { ArticleRow } from './ArticleRow.js';

/** Articles under day headings. The other props are CardList's. */
export function ArticleList({ articles, ...list }) {
  const { format } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const { isRead, markRead } = useReadMarks();

  const sections = useMemo(
    () =>
      Object.values(groupBy(articles, ({ publishedAt }) => japanDay(publishedAt))).map((rows) => ({
        title: format.dayHeading(rows[0].publishedAt, now),
        rows,
      })),
    [articles, format, now],
  );

  function open(article) {
    markRead(article);
    navigation.navigate('Article', { articleId: article.id });
  }

  const renderRow = (article) => (
    <ArticleRow
      article={article}
      when={format.recent(article.publishedAt, now)}
      isRead={isRead(article)}
      onPress={() => open(article)}
    />
  );
  return <CardList sections={sections} renderRow={renderRow} {...list} />;
}

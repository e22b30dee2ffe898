import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { EmptyState } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useLoadOlder, useNewsWords } from '../../hooks/news.js';
import { PAGE_SIZE, SEARCH_DEPTH } from '../../services/news/feed.js';
import { filterArticles } from '../../utils/articles.js';
import { ArticleList } from './ArticleList.js';
import { LookFurther } from './LookFurther.js';

export function NewsList({ feed, news, filter: { sourceId, isMyGear } }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { mute, follow } = useNewsWords();
  const loadingOlder = useLoadOlder(isMyGear ? SEARCH_DEPTH : PAGE_SIZE);
  const { shownUpTo } = news;

  const [shown, held] = useMemo(() => {
    const matches = filterArticles(feed.articles, { sourceId, mute, follow: isMyGear && follow });
    return partition(matches, ({ arrivedAt }) => arrivedAt <= shownUpTo);
  }, [feed.articles, sourceId, mute, follow, isMyGear, shownUpTo]);

  function loadOlder() {
    // After a failure only the button tries again, or the list would ask without pause offline.
    const isFree = !loadingOlder.isPending && !loadingOlder.isError;
    if (feed.hasOlder && !isMyGear && isFree) loadingOlder.mutate();
  }

  const empty = isMyGear ? (
    <EmptyState
      icon="pistol"
      title={t(follow.length > 0 ? 'news.noGearArticles' : 'news.noFollowWords')}
      hint={t('words.follow.hint')}
      action={{ label: t('news.chooseWords'), onPress: () => navigation.navigate('NewsWords') }}
    />
  ) : (
    <EmptyState
      icon="newspaper-variant-outline"
      title={t('news.empty')}
      hint={t('news.emptyHint')}
    />
  );

  // With nothing on screen there is nothing for new articles to push aside.
  const isHolding = shown.length > 0 && held.length > 0;
  return (
    <>
      <ArticleList
        articles={shown.length > 0 ? shown : held}
        empty={empty}
        footer={<LookFurther feed={feed} loadingOlder={loadingOlder} />}
        resetOn={`${sourceId} ${isMyGear} ${shownUpTo}`}
        onRefresh={news.refresh}
        onEndReached={loadOlder}
      />
      {isHolding && (
        <View style={styles.newArticles}>
          <Chip
            selected
            icon="arrow-up"
            label={t('news.newArticles', { count: held.length })}
            onPress={news.reveal}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  newArticles: { position: 'absolute', top: 0, alignSelf: 'center' },
});

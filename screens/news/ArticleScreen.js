import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Notice } from '../../components/Notice.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { EmptyState, LoadingState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/feedback.js';
import { useOpenInBrowser } from '../../hooks/links.js';
import { useArticleSaving, useFeed, useSavedArticles, useSourceName } from '../../hooks/news.js';
import { NONE } from '../../hooks/queries.js';
import { SPACE } from '../../theme/index.js';

const LOADING = { progress: 0, canGoBack: false, failedUrl: null };

function PageError({ article, url, onRetry }) {
  const { t } = useWording();
  const openInBrowser = useOpenInBrowser();
  return (
    <ScreenBody>
      <Notice mood="error" icon="web-off" message={t('article.failed')} />
      <Card>
        <Text variant="title">{article.title}</Text>
        {Boolean(article.summary) && <Text>{article.summary}</Text>}
      </Card>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button
        kind="link"
        label={t('article.trySystemBrowser')}
        onPress={() => openInBrowser(url)}
      />
    </ScreenBody>
  );
}

function Browser({ article }) {
  const { t } = useWording();
  const { WebPage, share } = useServices();
  const openInBrowser = useOpenInBrowser();
  const saving = useArticleSaving(article);
  const sharing = useAction(() => share.text(`${article.title}\n${article.url}`));
  const page = useRef(null);
  const [state, setState] = useState(LOADING);
  const update = useCallback((change) => setState((before) => ({ ...before, ...change })), []);
  const canGoBack = state.canGoBack && !state.failedUrl;

  // Android's Back goes through the page's own history first.
  useFocusEffect(
    useCallback(() => {
      if (!canGoBack || Platform.OS !== 'android') return undefined;
      return BackHandler.addEventListener('hardwareBackPress', () => {
        page.current.goBack();
        return true;
      }).remove;
    }, [canGoBack]),
  );

  const footer = (
    <Stack row style={styles.toolbar}>
      <IconButton
        icon="arrow-left"
        label={t('article.previousPage')}
        disabled={!canGoBack}
        onPress={() => page.current.goBack()}
      />
      <IconButton
        icon={saving.isSaved ? 'bookmark' : 'bookmark-outline'}
        tone={saving.isSaved ? 'accentText' : 'text'}
        label={t(saving.isSaved ? 'news.unsave' : 'news.save')}
        busy={saving.isBusy}
        onPress={saving.toggle}
      />
      <IconButton icon="share-variant-outline" label={t('common.share')} onPress={sharing.mutate} />
      <IconButton
        icon="open-in-new"
        label={t('article.openInBrowser')}
        onPress={() => openInBrowser(article.url)}
      />
    </Stack>
  );
  const subtitle = (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {useSourceName(article)}
    </Text>
  );

  return (
    <Screen title={article.title} subtitle={subtitle} banner={null} footer={footer}>
      {state.failedUrl ? (
        <PageError article={article} url={state.failedUrl} onRetry={() => setState(LOADING)} />
      ) : (
        <>
          <WebPage
            ref={page}
            url={article.url}
            title={article.title}
            onProgress={(progress) => update({ progress })}
            onNavigate={update}
            onError={(url) => update({ failedUrl: canGoBack && url ? url : article.url })}
          />
          {state.progress < 1 && (
            <View style={styles.progress}>
              <ProgressBar
                progress={Math.max(state.progress, 0.1)}
                aria-label={t('common.loading')}
              />
            </View>
          )}
        </>
      )}
    </Screen>
  );
}

export function ArticleScreen({ route }) {
  const { t } = useWording();
  const feed = useFeed();
  const saved = useSavedArticles();
  const found = [...(feed.data?.articles ?? NONE), ...(saved.data ?? NONE)].find(
    ({ id }) => id === route.params.articleId,
  );
  // Kept, so that unsaving an article that has left the feed does not close it.
  const [article, setArticle] = useState(found);
  if (!article && found) setArticle(found);

  if (article) return <Browser article={article} />;
  return (
    <Screen title={t('tabs.News')}>
      {feed.isFetching || saved.isFetching ? (
        <LoadingState />
      ) : (
        <EmptyState icon="help" title={t('article.missing')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between', marginVertical: -SPACE.sm },
  progress: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
});

import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../components/CardList.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState, Loaded } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useArticleSaving, useSavedArticles } from '../../hooks/news.js';
import { dotted } from '../../utils/format.js';

function SavedRow({ article }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { toggle, isBusy } = useArticleSaving(article);
  return (
    <Row
      title={article.title}
      subtitle={dotted(article.sourceName, format.date(article.publishedAt, 'fullDay'))}
      controls={
        <IconButton
          icon="bookmark"
          tone="accentText"
          label={t('news.unsave')}
          busy={isBusy}
          onPress={toggle}
        />
      }
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    >
      {Boolean(article.summary) && (
        <Text variant="small" numberOfLines={4}>
          {article.summary}
        </Text>
      )}
    </Row>
  );
}

export function SavedArticlesScreen() {
  const { t } = useWording();
  const query = useSavedArticles();
  return (
    <Screen title={t('news.savedTitle')}>
      <Loaded query={query}>
        {(rows) => (
          <CardList
            sections={[{ rows }]}
            renderRow={(article) => <SavedRow article={article} />}
            empty={
              <EmptyState
                icon="bookmark-outline"
                title={t('news.noSaved')}
                hint={t('news.noSavedHint')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}

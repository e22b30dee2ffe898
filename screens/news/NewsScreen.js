import { useState } from 'react';
import { Chip, ChipBar } from '../../components/Chip.js';
import { ActionMenu } from '../../components/Menu.js';
import { Screen } from '../../components/Screen.js';
import { Loaded } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useSignInFirst } from '../../hooks/account.js';
import { useCatalogue } from '../../hooks/catalogue.js';
import { useReadMarks, useSteadyFeed } from '../../hooks/news.js';
import { NONE } from '../../hooks/queries.js';
import { ArticleSkeleton } from './ArticleRow.js';
import { NewsList } from './NewsList.js';

const ALL = {};
const MY_GEAR = { isMyGear: true };

function SourceChips({ filter, onChange }) {
  const { t } = useWording();
  const signInFirst = useSignInFirst();
  const sources = (useCatalogue('newsSources').data ?? NONE).filter(({ active }) => active);
  return (
    <ChipBar role="radiogroup">
      <Chip
        role="radio"
        label={t('common.all')}
        selected={filter === ALL}
        onPress={() => onChange(ALL)}
      />
      <Chip
        role="radio"
        label={t('news.myGear')}
        selected={filter === MY_GEAR}
        onPress={signInFirst(() => onChange(MY_GEAR))}
      />
      {sources.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          selected={filter.sourceId === id}
          onPress={() => onChange({ sourceId: id })}
        />
      ))}
    </ChipBar>
  );
}

export function NewsScreen({ navigation }) {
  const { t } = useWording();
  const signInFirst = useSignInFirst();
  const news = useSteadyFeed();
  const { markAllReadUpTo } = useReadMarks();
  const [filter, setFilter] = useState(ALL);
  const [isMenuOpen, setMenuOpen] = useState(false);

  const actions = [
    { icon: 'magnify', label: t('news.search'), onPress: () => navigation.navigate('NewsSearch') },
    {
      icon: 'bookmark-outline',
      label: t('news.savedTitle'),
      onPress: signInFirst(() => navigation.navigate('SavedArticles')),
    },
    { icon: 'dots-vertical', label: t('common.more'), onPress: () => setMenuOpen(true) },
  ];
  const menu = [
    { icon: 'refresh', title: t('common.refresh'), onPress: news.refresh },
    {
      icon: 'check-all',
      title: t('news.markAllRead'),
      onPress: () => markAllReadUpTo(news.shownUpTo),
    },
    {
      icon: 'filter-outline',
      title: t('words.title'),
      onPress: signInFirst(() => navigation.navigate('NewsWords')),
    },
  ];

  return (
    <Screen
      root
      title={t('tabs.News')}
      actions={actions}
      toolbar={<SourceChips filter={filter} onChange={setFilter} />}
    >
      <Loaded query={news.query} loading={<ArticleSkeleton />}>
        {(feed) => <NewsList feed={feed} news={news} filter={filter} />}
      </Loaded>
      {isMenuOpen && (
        <ActionMenu title={t('tabs.News')} actions={menu} onClose={() => setMenuOpen(false)} />
      )}
    </Screen>
  );
}

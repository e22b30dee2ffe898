import { NEWS_WORD_MAX } from '@sabacho/functions/models/article.js';
import { Card, Section } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Loaded } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/feedback.js';
import { useNewsWordsQuery } from '../../hooks/news.js';
import { useOwnEquipment } from '../../hooks/profile.js';
import { NONE } from '../../hooks/queries.js';
import { suggestFollowWords } from '../../utils/articles.js';
import { activeGuns } from '../../utils/equipment.js';
import { WordField } from './WordField.js';

function WordList({ kind, words, suggestions = [] }) {
  const { t } = useWording();
  const { newsWords } = useServices();
  const adding = useAction((word) => newsWords.add(kind, word));
  const removing = useAction((word) => newsWords.remove(kind, word));
  const isBusy = adding.isPending || removing.isPending;
  return (
    <Section title={t(`words.${kind}.title`)}>
      <Card>
        <Text variant="small" tone="muted">
          {t(`words.${kind}.hint`)}
        </Text>
        {words.length > 0 && (
          <Stack row wrap gap="sm">
            {words.map((word) => (
              <Chip
                key={word}
                selected
                label={word}
                spokenLabel={t('common.removeNamed', { name: word })}
                endIcon="close"
                disabled={isBusy}
                onPress={() => removing.mutate(word)}
              />
            ))}
          </Stack>
        )}
        <WordField
          label={t(`words.${kind}.label`)}
          max={NEWS_WORD_MAX}
          onAdd={(word) => newsWords.add(kind, word)}
        />
        {suggestions.length > 0 && (
          <Stack>
            <Text variant="label">{t('words.suggested')}</Text>
            <Stack row wrap gap="sm">
              {suggestions.map((word) => (
                <Chip
                  key={word}
                  icon="plus"
                  label={word}
                  disabled={isBusy}
                  onPress={() => adding.mutate(word)}
                />
              ))}
            </Stack>
          </Stack>
        )}
      </Card>
    </Section>
  );
}

export function NewsWordsScreen() {
  const { t } = useWording();
  const gunNames = activeGuns(useOwnEquipment().data ?? NONE).map(({ name }) => name);
  return (
    <Screen title={t('words.title')}>
      <Loaded query={useNewsWordsQuery()}>
        {({ follow, mute }) => (
          <ScreenBody>
            <WordList
              kind="follow"
              words={follow}
              suggestions={suggestFollowWords(gunNames, follow)}
            />
            <WordList kind="mute" words={mute} />
          </ScreenBody>
        )}
      </Loaded>
    </Screen>
  );
}

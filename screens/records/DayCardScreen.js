import { japanDay } from '@sabacho/functions/models/time.js';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { RowCard } from '../../components/Card.js';
import { Figures } from '../../components/Figures.js';
import { ShareCardScreen } from '../../components/ShareCardScreen.js';
import { Spinner } from '../../components/Spinner.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useViewer } from '../../contexts/ViewerContext.js';
import { NONE } from '../../hooks/queries.js';
import { useDayGames } from '../../hooks/records.js';
import { SPACE } from '../../theme/index.js';
import { dayScreen } from './dayScreen.js';
import { ResultTile } from './ResultTile.js';

function DayCard({ day }) {
  const { t, format } = useWording();
  const { profile } = useViewer();
  const { data: games = NONE, isLoading } = useDayGames(day.id).query;
  return (
    <ShareCardScreen
      title={t('log.shareDay')}
      fileName={`sabacho-${japanDay(day.checkedInAt)}`}
      caption={format.date(day.checkedInAt, 'fullDay')}
    >
      <Text variant="figure">{day.fieldName}</Text>
      <RowCard>
        <Figures tally={day.totals} names={['wins', 'losses', 'draws']} />
        <Figures tally={day.totals} names={['kills', 'deaths', 'ratio']} />
      </RowCard>
      <Stack row wrap style={styles.results}>
        {isLoading && <Spinner />}
        {games.map(({ id, result }) => (
          <ResultTile key={id} result={result} />
        ))}
      </Stack>
      {profile && (
        <Stack row gap="sm">
          <Avatar profile={profile} size={32} />
          <Text variant="strong" style={styles.name}>
            {profile.displayName}
          </Text>
        </Stack>
      )}
    </ShareCardScreen>
  );
}

export const DayCardScreen = dayScreen(DayCard);

const styles = StyleSheet.create({ results: { gap: SPACE.xs + 2 }, name: { flex: 1 } });

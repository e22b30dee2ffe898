import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card, RowCard, Section } from '../../components/Card.js';
import { Chip, ChipBar } from '../../components/Chip.js';
import { Figures } from '../../components/Figures.js';
import { Row } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { EmptyState, Loaded } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useGunName } from '../../hooks/profile.js';
import { useGamesExport, useHistory } from '../../hooks/records.js';
import { SPACE } from '../../theme/index.js';
import { dotted, score } from '../../utils/format.js';
import {
  BEST_RATIO_MIN_GAMES,
  breakdown,
  BREAKDOWNS,
  careerTotals,
  personalBests,
  prefecturesVisited,
} from '../../utils/progress.js';
import { Ratio } from './Ratio.js';

const BEST_ICONS = {
  game: 'trophy-outline',
  kills: 'target',
  wins: 'flag-checkered',
  ratio: 'chart-line',
};

function Breakdown({ checkIns }) {
  const { t, format } = useWording();
  const gunName = useGunName();
  const [subject, setSubject] = useState(BREAKDOWNS[0]);
  const rows = useMemo(() => breakdown(checkIns, subject), [checkIns, subject]);
  const nameOf = {
    field: ({ latest }) => latest.fieldName,
    gun: ({ id }) => gunName(id) ?? t('progress.unknownGun'),
    mode: ({ id }) => t(`modes.${id}`),
  }[subject];

  return (
    <Section title={t('progress.breakdown')}>
      <RowCard>
        <Stack style={styles.tabs}>
          <ChipBar role="tablist">
            {BREAKDOWNS.map((name) => (
              <Chip
                key={name}
                role="tab"
                label={t(`progress.by.${name}`)}
                selected={name === subject}
                onPress={() => setSubject(name)}
              />
            ))}
          </ChipBar>
        </Stack>
        {rows.map((row) => (
          <Row
            key={row.id}
            title={nameOf(row)}
            subtitle={dotted(
              t('stats.gameCount', { count: row.games }),
              `${t('stats.winRate')} ${format.winRate(row)}`,
            )}
            end={<Ratio tally={row} />}
          />
        ))}
        {rows.length === 0 && (
          <EmptyState title={t('progress.nothingYet')} hint={t('progress.nothingYetHint')} />
        )}
      </RowCard>
    </Section>
  );
}

function PersonalBests({ checkIns }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const bests = Object.entries(personalBests(checkIns)).filter(([, day]) => day);
  if (bests.length === 0) return null;

  const figures = ({ totals }) => ({
    ...totals,
    game: score(totals.best),
    ratio: format.ratio(totals),
  });
  return (
    <Section title={t('progress.bests')}>
      <RowCard>
        {bests.map(([name, day]) => (
          <Row
            key={name}
            icon={BEST_ICONS[name]}
            title={t(`progress.best.${name}`, { min: BEST_RATIO_MIN_GAMES })}
            subtitle={dotted(format.date(day.checkedInAt, 'fullDay'), day.fieldName)}
            end={<Text variant="strong">{figures(day)[name]}</Text>}
            onPress={() => navigation.navigate('MatchLog', { checkInId: day.id })}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function Progress({ checkIns }) {
  const { t, format } = useWording();
  const exporting = useGamesExport();
  const totals = careerTotals(checkIns);
  return (
    <ScreenBody>
      <RowCard>
        <Figures tally={totals} names={['wins', 'losses', 'draws', 'winRate']} />
        <Figures tally={totals} names={['kills', 'deaths', 'flags', 'ratio']} />
        <Figures tally={totals} names={['days', 'games', 'fields', 'prefectures']} />
      </RowCard>
      <Breakdown checkIns={checkIns} />
      <PersonalBests checkIns={checkIns} />
      <Section title={t('progress.visited')}>
        <Card>
          <Text>{format.regions(prefecturesVisited(checkIns))}</Text>
        </Card>
      </Section>
      <Button
        kind="secondary"
        icon="file-delimited-outline"
        label={t('progress.export')}
        busy={exporting.isPending}
        onPress={exporting.mutate}
      />
    </ScreenBody>
  );
}

export function ProgressScreen() {
  const { t } = useWording();
  return (
    <Screen title={t('progress.title')}>
      <Loaded query={useHistory()}>{(checkIns) => <Progress checkIns={checkIns} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingTop: SPACE.xs } });

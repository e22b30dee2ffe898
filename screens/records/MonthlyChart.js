import { japanMonth } from '@sabacho/functions/models/time.js';
import { killRatio } from '@sabacho/functions/models/totals.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Section } from '../../components/Card.js';
import { Chip, ChipBar } from '../../components/Chip.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useNow } from '../../hooks/clock.js';
import { SPACE } from '../../theme/index.js';
import { dotted, twoPlaces } from '../../utils/format.js';
import { monthlySeries, monthlyTallies, yearsPlayed } from '../../utils/progress.js';
import { MonthlyPlot } from './MonthlyPlot.js';

function MonthFigures({ month, tally, previous }) {
  const { t, format } = useWording();
  // Taken between the figures as shown, so that the three numbers on screen add up.
  const shown = (counted) => Number(twoPlaces(killRatio(counted)));
  const change = previous && shown(tally) - shown(previous.tally);
  const trend = { 1: 'up', 0: 'level', [-1]: 'down' }[Math.sign(change)];
  return (
    <Stack aria-live="polite">
      <Text variant="label">{format.period(month)}</Text>
      <Stack row wrap gap="sm">
        <Text variant="display">{format.ratio(tally)}</Text>
        {previous && (
          <Text variant="label" tone={{ up: 'good', level: 'muted', down: 'bad' }[trend]}>
            {t(`chart.${trend}`, {
              change: twoPlaces(Math.abs(change)),
              month: format.period(previous.month, 'monthAxis'),
            })}
          </Text>
        )}
      </Stack>
      <Text variant="caption" tone="muted">
        {dotted(t('stats.gameCount', { count: tally.games }), t('log.score', tally))}
      </Text>
    </Stack>
  );
}

export function MonthlyChart({ checkIns }) {
  const { t, format } = useWording();
  const thisMonth = japanMonth(useNow());
  const [span, setSpan] = useState('recent');
  const [tapped, setTapped] = useState(null);

  const tallies = useMemo(() => monthlyTallies(checkIns), [checkIns]);
  const series = useMemo(() => monthlySeries(tallies, span, thisMonth), [tallies, span, thisMonth]);
  const played = series.filter(({ tally }) => tally);
  const selected = played.find(({ month }) => month === tapped) ?? played.at(-1);
  const inWords = played
    .map(({ month, tally }) => `${format.period(month)} ${format.ratio(tally)}`)
    .join(', ');
  const spans = [
    ['recent', t('chart.recent')],
    ['all', t('chart.all')],
    ...yearsPlayed(tallies).map((year) => [year, format.period(year)]),
  ];

  return (
    <Section title={t('chart.title')}>
      <Card pad={null} gap={null} style={styles.card}>
        <Stack gap="sm" pad="lg" style={styles.plot}>
          {selected ? <MonthFigures {...selected} /> : <Text tone="muted">{t('chart.empty')}</Text>}
          <View
            accessible
            role="img"
            aria-label={`${t('chart.title')}: ${inWords || t('chart.empty')}`}
          >
            <MonthlyPlot series={series} selected={selected?.month} onSelect={setTapped} />
          </View>
          {played.some(({ tally }) => tally.deaths === 0) && (
            <Text variant="caption" tone="muted">
              {t('chart.noDeathsKey')}
            </Text>
          )}
        </Stack>
        <ChipBar role="radiogroup">
          {spans.map(([value, label]) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              selected={span === value}
              onPress={() => setSpan(value)}
            />
          ))}
        </ChipBar>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  plot: { paddingBottom: SPACE.xs },
});

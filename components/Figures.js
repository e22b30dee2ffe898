import { StyleSheet } from 'react-native';
import { useWording } from '../contexts/LanguageContext.js';
import { SPACE } from '../theme/index.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

const WIDE_FIGURE_LENGTH = 6;

/** A row of large numbers from a tally. `names` are its counters, 'winRate' or 'ratio'. */
export function Figures({ tally, names }) {
  const { t, format } = useWording();
  const values = { ...tally, winRate: format.winRate(tally), ratio: format.ratio(tally) };
  return (
    <Stack row style={styles.figures}>
      {names.map((name) => {
        const value = String(values[name]);
        const [figure, ...words] = value.split(' ');
        const label = t(`stats.${name}`);
        return (
          <Stack
            key={name}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={value.length > WIDE_FIGURE_LENGTH ? styles.wide : styles.figure}
          >
            <Text centred variant="figure">
              {figure}
              {words.length > 0 && <Text variant="caption">{['', ...words].join(' ')}</Text>}
            </Text>
            <Text centred variant="caption" tone="muted">
              {label}
            </Text>
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', paddingVertical: SPACE.md, paddingHorizontal: SPACE.xs },
  figure: { flex: 1 },
  wide: { flex: 2 },
});

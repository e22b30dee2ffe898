import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';

/** K/D at the end of a row. "(no deaths)" goes small, on a line of its own. */
export function Ratio({ tally }) {
  const { t, format } = useWording();
  const hasNoDeaths = tally.games > 0 && tally.deaths === 0;
  return (
    <Text variant="strong" style={styles.ratio}>
      {hasNoDeaths ? `${tally.kills}\n` : format.ratio(tally)}
      {hasNoDeaths && <Text variant="caption">{t('stats.noDeaths')}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({ ratio: { textAlign: 'right' } });

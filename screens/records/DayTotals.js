import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card.js';
import { Figures } from '../../components/Figures.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useDrafts, useSendingState } from '../../hooks/records.js';
import { SPACE } from '../../theme/index.js';
import { isUnsent } from '../../utils/gameRows.js';

/** The day's totals, which hold only what the server has, and a word on what they leave out. */
export function DayTotals({ day }) {
  const { t } = useWording();
  const { error } = useSendingState();
  const drafts = useDrafts(day.id);
  return (
    <RowCard>
      <View>
        <Figures tally={day.totals} names={['wins', 'losses', 'draws', 'ratio']} />
        {error && drafts.some(isUnsent) && (
          <Text centred variant="caption" tone="muted" style={styles.note}>
            {t('log.unsentHint')}
          </Text>
        )}
      </View>
      {drafts.some(({ missed }) => missed) && (
        <Notice banner icon="clock-alert-outline" message={t('log.missedHint')} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});

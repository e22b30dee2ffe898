import { useNavigation } from '@react-navigation/native';
import { Row, Tile } from '../../components/Row.js';
import { Stack } from '../../components/Stack.js';
import { Tag } from '../../components/Tag.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useDrafts } from '../../hooks/records.js';
import { isUnsent } from '../../utils/gameRows.js';
import { Ratio } from './Ratio.js';

export function HistoryRow({ day }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const drafts = useDrafts(day.id);
  return (
    <Row
      start={
        <Tile
          text={format.date(day.checkedInAt, 'dayOfMonth')}
          label={format.date(day.checkedInAt, 'fullDay')}
        />
      }
      title={day.fieldName}
      subtitle={format.record(day.totals)}
      end={<Ratio tally={day.totals} />}
      onPress={() => navigation.navigate('MatchLog', { checkInId: day.id })}
    >
      <Stack row wrap gap="xs">
        {drafts.some(isUnsent) && (
          <Tag mood="warning" icon="cloud-off-outline" label={t('log.unsent')} />
        )}
        {drafts.some(({ missed }) => missed) && (
          <Tag mood="error" icon="clock-alert-outline" label={t('log.missed')} />
        )}
      </Stack>
    </Row>
  );
}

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
  const hasDrafts = useDrafts(day.id).some((draft) => draft.missed || isUnsent(draft));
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
      {hasDrafts && (
        <Stack row>
          <Tag mood="warning" icon="cloud-off-outline" label={t('log.unsent')} />
        </Stack>
      )}
    </Row>
  );
}

import { useNavigation } from '@react-navigation/native';
import { windowClosesAt } from '@sabacho/functions/models/checkIn.js';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/Card.js';
import { LastVisitNote } from '../../components/LastVisitNote.js';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Snackbar } from '../../components/Snackbar.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useEntryWindow, useHistory } from '../../hooks/records.js';
import { SPACE } from '../../theme/index.js';
import { lastNotedVisit } from '../../utils/progress.js';
import { dayScreen } from './dayScreen.js';
import { DayTotals } from './DayTotals.js';
import { GameList } from './GameList.js';
import { GamePad } from './GamePad.js';
import { SendingBanner } from './SendingBanner.js';
import { useGameChanges } from './useGameChanges.js';

function MatchLog({ day }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { isOpen, isClosingSoon, msLeft } = useEntryWindow(day);
  const changes = useGameChanges(day.id, isOpen);
  const earlierVisit = lastNotedVisit(useHistory().data, day.fieldId, day.checkedInAt);
  const open = (screen) => () => navigation.navigate(screen, { checkInId: day.id });

  const subtitle = (
    <Stack row wrap gap="sm">
      <Text variant="caption" tone="muted">
        {isOpen
          ? t('log.checkedIn', { time: format.date(day.checkedInAt, 'time') })
          : format.date(day.checkedInAt, 'dayAndTime')}
      </Text>
      <Text variant="caption" tone={isOpen ? (isClosingSoon ? 'bad' : 'good') : 'muted'}>
        {isOpen ? format.timeLeft(msLeft) : t('log.closed')}
      </Text>
    </Stack>
  );

  const totals = (
    <>
      {isClosingSoon && (
        <Notice
          icon="clock-alert-outline"
          message={t('log.closingSoon', { time: format.date(windowClosesAt(day), 'time') })}
        />
      )}
      <DayTotals day={day} />
    </>
  );
  const notes = (
    <>
      {Boolean(day.note) && (
        <RowCard>
          <Row title={t('note.title')} onPress={open('DayNote')}>
            <Text variant="small">{day.note}</Text>
          </Row>
        </RowCard>
      )}
      {isOpen && <LastVisitNote visit={earlierVisit} />}
    </>
  );

  return (
    <Screen
      title={day.fieldName}
      subtitle={subtitle}
      actions={[
        { icon: 'note-edit-outline', label: t('note.title'), onPress: open('DayNote') },
        { icon: 'share-variant-outline', label: t('log.shareDay'), onPress: open('DayCard') },
      ]}
      banner={<SendingBanner />}
      footer={isOpen && <GamePad onAdd={changes.add} />}
    >
      <GameList
        checkInId={day.id}
        isWindowOpen={isOpen}
        changes={changes}
        header={totals}
        footer={notes}
      />
      {changes.undo && <Snackbar style={styles.undo} {...changes.undo} />}
    </Screen>
  );
}

export const MatchLogScreen = dayScreen(MatchLog);

const styles = StyleSheet.create({
  undo: { position: 'absolute', bottom: SPACE.sm, alignSelf: 'center' },
});

import { isEqual } from 'es-toolkit';
import { memo, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Stack } from '../../components/Stack.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useGunName } from '../../hooks/profile.js';
import { useSendingState } from '../../hooks/records.js';
import { themedStyles } from '../../theme/index.js';
import { dotted, score } from '../../utils/format.js';
import { ResultTile } from './ResultTile.js';

// A closed row leaves a drag to the right alone, since on iOS that goes back a screen.
const OUT_OF_REACH = 10_000;

function UnsentTag() {
  const { t } = useWording();
  const { error } = useSendingState();
  return error ? (
    <Tag mood="warning" icon="cloud-off-outline" label={t('log.unsent')} />
  ) : (
    <Tag label={t('log.sending')} />
  );
}

export const GameRow = memo(function GameRow({ row, onEdit, onDelete }) {
  const { t } = useWording();
  const styles = useStyles();
  const gunName = useGunName();
  const [isSwiped, setSwiped] = useState(false);
  const { result, kills, deaths, mode, equipmentId, tookFlag } = row.game;

  function renderActions(_progress, _offset, swipeable) {
    const closeThen = (act) => () => {
      swipeable.close();
      act(row);
    };
    // A shortcut for thumbs. Screen readers reach both through the row itself.
    return (
      <Stack row aria-hidden>
        <Touchable
          tabIndex={-1}
          label={t('common.edit')}
          style={[styles.action, styles.edit]}
          onPress={closeThen(onEdit)}
        >
          <Icon name="pencil-outline" tone="onFill" />
        </Touchable>
        <Touchable
          tabIndex={-1}
          label={t('common.delete')}
          style={[styles.action, styles.delete]}
          onPress={closeThen(onDelete)}
        >
          <Icon name="delete-outline" tone="onFill" />
        </Touchable>
      </Stack>
    );
  }

  const end = (
    <>
      <Text variant="title" role="img" aria-label={t('log.score', { kills, deaths })}>
        {score(row.game)}
      </Text>
      <Icon name="pencil-outline" size={18} tone="muted" />
    </>
  );

  return (
    <Swipeable
      renderRightActions={renderActions}
      overshootRight={false}
      dragOffsetFromLeftEdge={isSwiped ? undefined : OUT_OF_REACH}
      childrenContainerStyle={styles.front}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <Row
        start={<ResultTile result={result} />}
        title={t('log.game', { number: row.number })}
        subtitle={dotted(
          mode && t(`modes.${mode}`),
          gunName(equipmentId),
          tookFlag && t('log.tookFlag'),
        )}
        tag={row.state === 'unsent' && <UnsentTag />}
        end={end}
        chevron={false}
        onPress={() => isSwiped || onEdit(row)}
      >
        {row.state === 'missed' && (
          <Stack row>
            <Tag mood="error" icon="clock-alert-outline" label={t('log.closed')} />
          </Stack>
        )}
      </Row>
    </Swipeable>
  );
}, isEqual);

const useStyles = themedStyles((colors) => ({
  front: { backgroundColor: colors.card },
  action: { width: 72, alignItems: 'center', alignSelf: 'stretch' },
  edit: { backgroundColor: colors.draw },
  delete: { backgroundColor: colors.loss },
}));

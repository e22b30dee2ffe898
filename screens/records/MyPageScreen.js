import { useNavigation } from '@react-navigation/native';
import { japanMonth } from '@sabacho/functions/models/time.js';
import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { RowCard } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { Figures } from '../../components/Figures.js';
import { IconButton } from '../../components/IconButton.js';
import { NearbyButton } from '../../components/NearbyButton.js';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState, QueryState } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useViewer } from '../../contexts/ViewerContext.js';
import { useTransferCode } from '../../hooks/account.js';
import { useRequestCount } from '../../hooks/connections.js';
import { useOwnProfile } from '../../hooks/profile.js';
import { NONE } from '../../hooks/queries.js';
import { useHistory } from '../../hooks/records.js';
import { dotted } from '../../utils/format.js';
import { careerTotals } from '../../utils/progress.js';
import { SignInScreen } from '../account/SignInScreen.js';
import { ProfileSummary } from '../profile/ProfileSummary.js';
import { HistoryRow } from './HistoryRow.js';
import { MonthlyChart } from './MonthlyChart.js';
import { SendingBanner } from './SendingBanner.js';

function Overview({ checkIns }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { uid, profile } = useViewer();
  const needsCode = useTransferCode().needsSaving;
  const totals = useMemo(() => checkIns && careerTotals(checkIns), [checkIns]);
  const open = (screen, params) => () => navigation.navigate(screen, params);

  const controls = (
    <>
      <IconButton icon="qrcode" label={t('playerCard.title')} onPress={open('PlayerCard')} />
      <IconButton icon="pencil-outline" label={t('profile.edit')} onPress={open('EditProfile')} />
    </>
  );
  return (
    <>
      <RowCard>
        {profile && (
          <ProfileSummary
            profile={profile}
            controls={controls}
            onPress={open('Player', { profileId: uid })}
          />
        )}
        {totals && <Figures tally={totals} names={['days', 'games', 'winRate', 'ratio']} />}
      </RowCard>
      <NearbyButton />
      {needsCode && (
        <Notice
          icon="key-outline"
          message={t('transfer.reminder')}
          actions={[{ label: t('transfer.getCode'), onPress: open('TransferCode') }]}
        />
      )}
      {totals?.games > 0 && <MonthlyChart checkIns={checkIns} />}
      <RowCard>
        {totals?.games > 0 && (
          <Row
            icon="chart-box-outline"
            title={t('progress.title')}
            subtitle={t('progress.hint')}
            onPress={open('Progress')}
          />
        )}
        <Row
          icon="pistol"
          title={t('equipment.title')}
          subtitle={t('equipment.hint')}
          onPress={open('Equipment')}
        />
      </RowCard>
    </>
  );
}

function OwnPage({ header }) {
  const { t, format } = useWording();
  const { connections } = useServices();
  const navigation = useNavigation();
  const history = useHistory();
  const profile = useOwnProfile();
  const requests = useRequestCount();
  const checkIns = history.data;

  const sections = useMemo(
    () =>
      Object.entries(groupBy(checkIns ?? NONE, ({ checkedInAt }) => japanMonth(checkedInAt))).map(
        ([month, rows]) => ({ title: format.period(month), rows }),
      ),
    [checkIns, format],
  );
  const openConnections = {
    icon: 'account-multiple-outline',
    label: dotted(
      t('connections.title'),
      requests > 0 && t('connections.waiting', { count: requests }),
    ),
    badge: requests,
    onPress: () => navigation.navigate('Connections'),
  };

  return (
    <Screen {...header} actions={[openConnections, ...header.actions]} banner={<SendingBanner />}>
      <CardList
        header={<Overview checkIns={checkIns} />}
        sections={sections}
        renderRow={(day) => <HistoryRow day={day} />}
        empty={
          checkIns ? (
            <EmptyState
              icon="notebook-outline"
              title={t('history.empty')}
              hint={t('history.emptyHint')}
            />
          ) : (
            <QueryState query={history} />
          )
        }
        onRefresh={() => Promise.all([history.refetch(), profile.refetch(), connections.refresh()])}
      />
    </Screen>
  );
}

export function MyPageScreen({ navigation }) {
  const { t } = useWording();
  const settings = {
    icon: 'cog-outline',
    label: t('settings.title'),
    onPress: () => navigation.navigate('Settings'),
  };
  const header = { root: true, title: t('tabs.MyPage'), actions: [settings] };
  return useViewer().uid ? <OwnPage header={header} /> : <SignInScreen header={header} />;
}

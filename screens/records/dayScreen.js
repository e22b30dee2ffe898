import { LoadedScreen } from '../../components/LoadedScreen.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useDay } from '../../hooks/records.js';

/** Makes a screen of a component that needs the `day` named by the route's `checkInId`. */
export const dayScreen = (Content) =>
  function DayScreen({ route }) {
    const { t } = useWording();
    return (
      <LoadedScreen
        query={useDay(route.params.checkInId)}
        title={t('log.title')}
        missing={{ title: t('log.missing') }}
      >
        {(day) => <Content key={day.id} day={day} />}
      </LoadedScreen>
    );
  };

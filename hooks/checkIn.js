import { useNavigation } from '@react-navigation/native';
import { SECOND_MS } from '@sabacho/functions/models/time.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext.js';

// Long enough to pick a field from the nearby list without waiting for a second fix.
const POSITION_FRESH_MS = 30 * SECOND_MS;

const positionQuery = (location) => ({
  queryKey: ['position'],
  queryFn: () => location.current(),
  staleTime: POSITION_FRESH_MS,
  gcTime: 0,
});

export function usePosition() {
  const { location } = useServices();
  // The permission prompt takes the app out of focus, so refetching on focus would ask for ever.
  return useQuery({ ...positionQuery(location), refetchOnWindowFocus: false });
}

/** `mutate(fieldId)` reads the position, checks in and calls `openLog(checkInId)`. */
export function useCheckIn(openLog) {
  const { location, history, games, haptics, queryClient } = useServices();
  const navigation = useNavigation();
  return useMutation({
    async mutationFn(fieldId) {
      const position = await queryClient.fetchQuery(positionQuery(location));
      const { checkInId, created } = await history.checkIn(fieldId, position);
      if (created) games.beginDay(checkInId);
      return checkInId;
    },
    onSuccess(checkInId) {
      haptics.success();
      // A player who has moved on meanwhile finds the day in the bar above the tabs.
      if (navigation.isFocused()) openLog(checkInId);
    },
  });
}

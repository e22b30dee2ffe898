import { MINUTE_MS } from '@sabacho/functions/models/time.js';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { usePhonePreference } from './preferences.js';
import { useOwnQuery } from './queries.js';

/** Changing the phone's clock means leaving the app, so each return asks the server again. */
export function useClockSync() {
  const { clock } = useServices();
  useOwnQuery((uid) => ({ queryKey: ['serverTime', uid], queryFn: clock.sync }), {
    refetchOnWindowFocus: 'always',
    notifyOnChangeProps: [],
  });
}

/** The server's time, renewed each minute. One of those renewals falls exactly on `alignedTo`. */
export function useNow(alignedTo = 0) {
  const { clock } = useServices();
  const [offset] = usePhonePreference('clockOffset');
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let timer;
    function tick() {
      const time = clock.now();
      const intoMinute = (((time - alignedTo) % MINUTE_MS) + MINUTE_MS) % MINUTE_MS;
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - intoMinute);
      setNow(time);
    }
    timer = setTimeout(tick);
    const stopWatchingFocus = focusManager.subscribe(tick);
    return () => {
      clearTimeout(timer);
      stopWatchingFocus();
    };
  }, [clock, alignedTo, offset]);

  return now;
}

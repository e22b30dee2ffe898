/** The server's time, so that a phone set wrong still counts the entry window down correctly. */
export function createClock({ backend, preferences }) {
  const now = () => Date.now() + (Number(preferences.get('clockOffset')) || 0);
  const adjustTo = (serverNow) => preferences.set('clockOffset', serverNow - Date.now());

  async function sync() {
    adjustTo((await backend.call('serverTime')).now);
    return now();
  }

  return { now, adjustTo, sync };
}

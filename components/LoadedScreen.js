import { Screen } from './Screen.js';
import { QueryState } from './States.js';

/** For a screen that cannot be drawn without its query: `children` gets the data and returns it. */
export function LoadedScreen({ query, title, missing, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} missing={missing} />
    </Screen>
  );
}

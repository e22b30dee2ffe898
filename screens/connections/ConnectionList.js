import { CardList } from '../../components/CardList.js';
import { EmptyState, Loaded } from '../../components/States.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useConnections } from '../../hooks/connections.js';
import { ConnectionRow } from './PlayerRow.js';

/** Some of the player's lists. `groups` are `{ list, title, actions }`, and `empty` is EmptyState's props. */
export function ConnectionList({ groups, empty }) {
  const { connections } = useServices();
  const toSection =
    (lists) =>
    ({ list, title, actions }) => ({ title, rows: lists[list].map((id) => ({ id, actions })) });
  return (
    <Loaded query={useConnections()}>
      {(lists) => (
        <CardList
          sections={groups.map(toSection(lists))}
          renderRow={({ id, actions }) => <ConnectionRow profileId={id} actions={actions} />}
          empty={<EmptyState {...empty} />}
          onRefresh={connections.refresh}
        />
      )}
    </Loaded>
  );
}

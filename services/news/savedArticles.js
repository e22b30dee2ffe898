import { pick } from 'es-toolkit';
import { orderBy, serverTimestamp } from 'firebase/firestore';
import { withoutId } from '../../utils/lists.js';
import { amendQuery } from '../amendQuery.js';
import { toTimestamp } from '../documents.js';

// A copy, so that a saved article outlives the original and its source.
const COPIED_FIELDS = [
  'title',
  'url',
  'summary',
  'imageUrl',
  'sourceId',
  'sourceName',
  'publishedAt',
];

export function createSavedArticles({ backend, session, queryClient }) {
  const path = (uid) => `profiles/${uid}/savedArticles`;

  const query = (uid) => ({
    queryKey: ['savedArticles', uid],
    queryFn: () => backend.list(path(uid), [orderBy('savedAt', 'desc')]),
  });

  return {
    query,

    async save({ id, ...article }) {
      const uid = session.uid();
      const copy = pick(article, COPIED_FIELDS);
      await backend.write((transaction) => {
        transaction.set(backend.ref(`${path(uid)}/${id}`), {
          ...copy,
          publishedAt: toTimestamp(copy.publishedAt),
          savedAt: serverTimestamp(),
        });
      });
      amendQuery(queryClient, query(uid), (saved) => [{ id, ...copy }, ...withoutId(saved, id)]);
    },

    async remove({ id }) {
      const uid = session.uid();
      await backend.remove(`${path(uid)}/${id}`);
      amendQuery(queryClient, query(uid), (saved) => withoutId(saved, id));
    },
  };
}

import { NEWS_WORDS_MAX } from '@sabacho/functions/models/article.js';
import { hasWord } from '../../utils/articles.js';
import { amendQuery } from '../amendQuery.js';
import { AppError } from '../errors.js';

export const NO_WORDS = { follow: [], mute: [] };

/** The player's two word lists. `kind` is 'follow' or 'mute'. */
export function createNewsWords({ backend, session, queryClient }) {
  const path = (uid) => `profiles/${uid}/settings/newsWords`;

  const query = (uid) => ({
    queryKey: ['newsWords', uid],
    async queryFn() {
      const { follow, mute } = { ...NO_WORDS, ...(await backend.read(path(uid))) };
      return { follow, mute };
    },
  });

  async function update(kind, change) {
    const uid = session.uid();
    const words = await backend.write(async (transaction) => {
      const ref = backend.ref(path(uid));
      const stored = { ...NO_WORDS, ...(await transaction.get(ref)).data() };
      const changed = { ...stored, [kind]: change(stored[kind]) };
      transaction.set(ref, changed);
      return changed;
    });
    amendQuery(queryClient, query(uid), () => words);
  }

  return {
    query,
    remove: (kind, word) => update(kind, (words) => words.filter((other) => other !== word)),
    add: (kind, word) =>
      update(kind, (words) => {
        if (hasWord(words, word)) return words;
        if (words.length >= NEWS_WORDS_MAX)
          throw new AppError('list-full', { max: NEWS_WORDS_MAX });
        return [...words, word];
      }),
  };
}

import { profileSchema } from '@sabacho/functions/models/profile.js';
import { fold } from '@sabacho/functions/models/text.js';
import { limit, orderBy, serverTimestamp, where } from 'firebase/firestore';
import { amendQuery } from '../amendQuery.js';
import { withDeadline } from '../deadline.js';
import { toPlain } from '../documents.js';

const SEARCH_RESULTS_MAX = 20;
// The last code point. The customary \uf8ff would miss names that go on with an emoji or 𠮷.
const PREFIX_END = '\u{10FFFF}';

export function createProfiles({ backend, session, queryClient, mediaStore }) {
  const read = (uid) => backend.read(`profiles/${uid}`);

  /** The signed-in player's profile: null until Onboarding has saved one. */
  const ownQuery = (uid) => ({ queryKey: ['profile', uid], queryFn: () => read(uid) });

  // Writes only the given fields and reads nothing, so a Like arriving meanwhile cannot fail it.
  async function change(uid, fields) {
    await backend.update(`profiles/${uid}`, fields);
    amendQuery(queryClient, ownQuery(uid), (profile) => ({ ...profile, ...fields }));
  }

  function parse(values) {
    const entered = profileSchema.parse(values);
    return { ...entered, searchName: fold(entered.displayName) };
  }

  return {
    ownQuery,

    /** Another player's profile: null once they have deleted their account. */
    playerQuery: (profileId) => ({
      queryKey: ['player', profileId],
      queryFn: () => read(profileId),
    }),

    /** Each upload has a new url, so a picture that has been read never goes stale. */
    avatarQuery: (url) => ({
      queryKey: ['avatar', url],
      queryFn: () => mediaStore.read(url),
      staleTime: Infinity,
    }),

    searchQuery: (prefix) => ({
      queryKey: ['playerSearch', prefix],
      queryFn: () =>
        backend.list('profiles', [
          where('searchName', '>=', prefix),
          where('searchName', '<=', prefix + PREFIX_END),
          orderBy('searchName'),
          limit(SEARCH_RESULTS_MAX),
        ]),
    }),

    /** Safe to repeat: a profile that arrived while its reply was lost takes the new values. */
    async create(values) {
      const uid = session.uid();
      const { styleTags, abilities, ...entered } = parse(values);
      const ref = backend.ref(`profiles/${uid}`);
      const profile = await backend.write(async (transaction) => {
        const existing = await transaction.get(ref);
        if (existing.exists()) {
          transaction.update(ref, entered);
          return { ...toPlain(existing), ...entered };
        }
        const fresh = { ...entered, styleTags, abilities, authUserId: uid };
        transaction.set(ref, { ...fresh, createdAt: serverTimestamp() });
        return { ...fresh, id: uid };
      });
      amendQuery(queryClient, ownQuery(uid), () => profile);
    },

    update: (values) => change(session.uid(), parse(values)),

    async setAvatar(jpegUri) {
      const uid = session.uid();
      // An upload that lands after its deadline still replaces the file, so the url must follow.
      const upload = mediaStore.upload(jpegUri, `avatars/${uid}`);
      await withDeadline(upload.then((avatarUrl) => change(uid, { avatarUrl })));
    },

    async removeAvatar() {
      const uid = session.uid();
      await withDeadline(mediaStore.remove(`avatars/${uid}`));
      await change(uid, { avatarUrl: undefined });
    },
  };
}

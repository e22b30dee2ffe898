import { AppError } from '../../services/errors.js';

/** The backend's methods that reach the server. */
export const REQUESTS = ['read', 'list', 'write', 'update', 'createOnce', 'remove', 'call'];

/** A promise with its `resolve` at hand. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

// A fate decides what becomes of a request. `send()` passes it on to the server.
export const delivered = (send) => send();
export const dropped = () => Promise.reject(new AppError('offline'));
export async function replyLost(send) {
  await send().catch(() => {});
  throw new AppError('timeout');
}

/** The air between a phone and the server. Give `wrap` to `openPhone` as its `wrapBackend`. */
export function createSignal() {
  const upcoming = [];

  function fateOf(method) {
    const index = upcoming.findIndex((planned) => planned.method === method);
    return index < 0 ? signal.fate : upcoming.splice(index, 1)[0].fate;
  }

  const carry =
    (backend, method) =>
    (target, ...rest) => {
      const request = { method, target, rest, documents: 0 };
      signal.requests.push(request);
      return fateOf(method)(async (sent = target) => {
        const answer = await backend[method](sent, ...rest);
        request.documents = { list: answer?.length, read: 1 }[method] ?? 0;
        return answer;
      }, request);
    };

  const signal = {
    /** The fate of every request that has none of its own. */
    fate: delivered,
    requests: [],

    wrap: (backend) => ({
      ...backend,
      ...Object.fromEntries(REQUESTS.map((method) => [method, carry(backend, method)])),
    }),

    next: (method, fate) => void upcoming.push({ method, fate }),

    /** Resolves once the server has answered the next such request, to what lets the reply through. */
    holdReply(method) {
      const [answered, released] = [gate(), gate()];
      signal.next(method, (send) =>
        send().finally(() => {
          answered.open(released.open);
          return released.opened;
        }),
      );
      return answered.opened;
    },

    async requestsDuring(work) {
      const from = signal.requests.length;
      await work();
      return signal.requests.slice(from);
    },
  };
  return signal;
}

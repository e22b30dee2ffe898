/** Push has no vendor, so there is no token and no message. Requests refresh when the app opens. */
export const push = {
  register: async () => null,
  onMessage: () => () => {},
};

/** Why a source was skipped. The message is written for the operator. */
export class FeedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'FeedError';
    this.code = code;
  }
}

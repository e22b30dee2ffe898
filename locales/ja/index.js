import account from './account.js';
import catalogue from './catalogue.js';
import common from './common.js';
import confirm from './confirm.js';
import connections from './connections.js';
import errors from './errors.js';
import legal from './legal.js';
import news from './news.js';
import profile from './profile.js';
import records from './records.js';

export default {
  ...account,
  ...catalogue,
  ...common,
  ...confirm,
  ...connections,
  ...errors,
  ...legal,
  ...news,
  ...profile,
  ...records,
};

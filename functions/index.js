import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import * as deletion from './accounts/deletion.js';
import * as signIn from './accounts/signIn.js';
import * as transfer from './accounts/transfer.js';
import { bumpCatalogueVersion } from './catalogue/version.js';
import { separateBlockedPair } from './community/blocks.js';
import * as comrades from './community/comrades.js';
import { updateLikeCount } from './community/likeCount.js';
import { FUNCTIONS_REGION } from './models/region.js';
import * as records from './records/checkIn.js';
import { updateDayTotals } from './records/dayTotals.js';
import { callable } from './runtime/callable.js';
import { trigger } from './runtime/trigger.js';

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 20 });

const MAY_ERASE_AN_ACCOUNT = { timeoutSeconds: 300 };

export const issueToken = callable(signIn.issueToken, MAY_ERASE_AN_ACCOUNT);
export const describeKey = callable(signIn.describeKey);
export const createTransferCode = callable(transfer.createTransferCode);
export const redeemTransferCode = callable(transfer.redeemTransferCode, MAY_ERASE_AN_ACCOUNT);
export const deleteAccount = callable(deletion.deleteAccount, MAY_ERASE_AN_ACCOUNT);

export const serverTime = callable(records.serverTime);
export const checkIn = callable(records.checkIn);
export const onGameWrite = trigger('gameRecords/{id}', updateDayTotals);

export const requestComrade = callable(comrades.requestComrade);
export const cancelComradeRequest = callable(comrades.cancelComradeRequest);
export const answerComrade = callable(comrades.answerComrade);
export const removeComrade = callable(comrades.removeComrade);
export const onLikeWrite = trigger('likes/{id}', updateLikeCount);
export const onBlockWrite = trigger('profiles/{uid}/blocks/{otherUid}', separateBlockedPair);

export const onFieldWrite = trigger('fields/{id}', bumpCatalogueVersion);
export const onMakerWrite = trigger('makers/{id}', bumpCatalogueVersion);
export const onGunWrite = trigger('guns/{id}', bumpCatalogueVersion);
export const onNewsSourceWrite = trigger('newsSources/{id}', bumpCatalogueVersion);

export const fetchNews = onSchedule(
  { schedule: 'every 30 minutes', memory: '512MiB', timeoutSeconds: 120, maxInstances: 1 },
  async () => {
    // Loaded here, so that the feed libraries do not slow every other function's cold start.
    const { runNewsJob } = await import('./news/job.js');
    logger.info('Fetched the news', await runNewsJob({ db: getFirestore() }));
  },
);

import { ARTICLE_SUMMARY_MAX } from '@sabacho/functions/models/article.js';
import { DAY_MS, HOUR_MS } from '@sabacho/functions/models/time.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { range } from 'es-toolkit';
import { starterRows } from '../../dev/seed/catalogue.js';
import { sampleGames } from '../../dev/seed/records.js';
import { hashedId } from '../../functions/runtime/documents.js';

// Lists as the phone caches them, with ids and text of their real lengths and no column left empty.

const NOW = Date.parse('2027-01-01T00:00:00Z') + 0.123;

const id = (number, length) => hashedId(String(number)).slice(0, length);

async function catalogueOf(kind, count, filledIn) {
  const starters = await starterRows(kind);
  const row = (number) => ({
    ...filledIn,
    ...starters[number % starters.length],
    id: id(number, 20),
  });
  return { version: NOW, rows: range(count).map(row) };
}

export const manyFields = (count) =>
  catalogueOf('fields', count, {
    nameKana: 'とうきょうさばげぱーく',
    lat: 35.781234,
    lng: 140.181234,
    precision: 'approximate',
    website: 'https://www.airsoft-field.example/',
  });

export const manyGuns = (count) =>
  catalogueOf('guns', count, {
    modelJa: 'コルト M4A1カービン',
    imageUrl: 'https://www.maker.example/appimg/product/p_main_201215103000.jpg',
  });

export const manyArticles = (count) => ({
  cursor: NOW,
  hasOlder: false,
  articles: range(count).map((number) => ({
    id: id(number, 64),
    sourceId: 'field-report',
    title: '東京マルイの次世代電動ガン最新作を実射レビュー、'.repeat(2),
    url: `https://www.field-report.example/archives/2026/12/${id(number, 30)}.html`,
    imageUrl: `https://www.field-report.example/wp-content/uploads/2026/12/${id(number, 30)}.jpg`,
    summary: 'あ'.repeat(ARTICLE_SUMMARY_MAX),
    publishedAt: NOW - number * HOUR_MS,
    arrivedAt: NOW,
  })),
});

export function weeklyHistory(weeks) {
  const equipmentIds = range(3).map((number) => id(number, 20));
  const checkIns = range(weeks).map((week) => ({
    id: id(week, 28),
    fieldId: id(week % 30, 20),
    fieldName: '東京サバゲパーク',
    prefecture: '12',
    checkedInAt: NOW - week * 7 * DAY_MS,
    note: '右の林から回り込むと旗に届く。'.repeat(5),
    totals: recount(sampleGames({ seed: week, count: 20, equipmentIds })),
  }));
  return { cursor: NOW, checkIns };
}

import { readAsOf } from './cells/dates.js';
import { readLength, readWeight } from './cells/measures.js';
import { checkPosition, readLatitude, readLongitude } from './cells/position.js';
import {
  choiceReader,
  readBoolean,
  readCountry,
  readId,
  readPrefecture,
  readText,
  readWebAddress,
} from './cells/words.js';
import { hashedId, makerIdFromName } from './ids.js';

const words = (list) => list.split(' ');

// A column answers to its key and to these headers. Messages call it by the first one.
const optional = (read, headers) => ({ read, headers: words(headers), required: false });
const required = (read, headers) => ({ ...optional(read, headers), required: true });

const readFieldKind = choiceReader({
  indoor: words('indoors 屋内 室内 インドア'),
  outdoor: words('outdoors 屋外 野外 アウトドア'),
  both: words('indoor/outdoor 両方 複合 屋内外 屋内・屋外 屋外・屋内 インドア・アウトドア'),
});

const readPrecision = choiceReader({
  exact: words('正確'),
  approximate: words('approx おおよそ およそ 概算 概略'),
});

const readGunType = choiceReader({
  rifle: words('assault-rifle sniper-rifle ライフル アサルトライフル スナイパーライフル 小銃'),
  smg: words('submachine-gun サブマシンガン 短機関銃'),
  pistol: words('handgun revolver ハンドガン ピストル リボルバー 拳銃'),
  shotgun: words('ショットガン 散弾銃'),
  other: words('その他'),
});

const readGunPower = choiceReader({
  electric: words('AEG 電動 電動ガン 次世代電動ガン'),
  gas: words('GBB CO2 ガス ガスガン ガスブローバック ガスブロ'),
  spring: words('エアコッキング エアーコッキング エアコキ エアー スプリング'),
});

const readMaker = (text, { makers }) => makers.idOf(text);

const id = optional(readId, 'id');

/**
 * What the command imports. `deriveId` makes the id of a row that has none from the values that
 * `identity` names, `checkRow` looks across cells, and `defaults` complete a new document.
 */
export const KINDS = {
  fields: {
    collection: 'fields',
    identity: 'prefecture and name',
    deriveId: ({ prefecture, name }) => hashedId(prefecture, name),
    checkRow: checkPosition,
    columns: {
      id,
      name: required(readText, 'name field field_name 名前 名称 フィールド名 施設名'),
      nameKana: optional(
        readText,
        'name_kana kana reading ふりがな よみがな よみ 読み かな 名前(かな)',
      ),
      prefecture: required(
        readPrefecture,
        'prefecture pref prefecture_code 都道府県 都道府県名 都道府県コード 県',
      ),
      addressText: optional(readText, 'address 住所 所在地'),
      lat: optional(readLatitude, 'lat latitude 緯度'),
      lng: optional(readLongitude, 'lng lon long longitude 経度'),
      precision: optional(readPrecision, 'precision 精度 位置精度'),
      kind: optional(readFieldKind, 'kind type indoor/outdoor 種別 種類 タイプ 区分'),
      website: optional(
        readWebAddress,
        'website url homepage hp ウェブサイト webサイト 公式サイト ホームページ',
      ),
      asOf: optional(readAsOf, 'as_of 確認日 時点'),
    },
  },
  makers: {
    collection: 'makers',
    identity: 'name',
    deriveId: ({ name }) => makerIdFromName(name),
    columns: {
      id,
      name: required(readText, 'name maker 名前 名称 メーカー メーカー名 英語名'),
      nameJa: optional(readText, 'name_ja japanese_name 日本語名 和名'),
      country: optional(readCountry, 'country 国 国名'),
    },
  },
  guns: {
    collection: 'guns',
    identity: 'maker, model and power',
    deriveId: ({ makerId, model, power }) => hashedId(makerId, model, power),
    columns: {
      id,
      makerId: required(readMaker, 'maker manufacturer brand メーカー メーカー名'),
      model: required(readText, 'model name model_name モデル モデル名 名前 製品名 商品名'),
      modelJa: optional(readText, 'model_ja japanese_name 日本語名 和名 モデル名(日本語)'),
      type: required(readGunType, 'type 種別 種類 タイプ'),
      power: required(readGunPower, 'power power_source 動力 動力源 パワーソース'),
      lengthMm: optional(readLength, 'length_mm length 全長 長さ'),
      weightG: optional(readWeight, 'weight_g weight 重量 重さ'),
      imageUrl: optional(readWebAddress, 'image_url image 画像 画像URL'),
    },
  },
  sources: {
    collection: 'newsSources',
    identity: 'name',
    deriveId: ({ name }) => hashedId(name),
    defaults: { active: true },
    columns: {
      id,
      name: required(readText, 'name site 名前 名称 サイト名'),
      feedUrl: required(readWebAddress, 'feed_url feed url rss フィード フィードURL'),
      active: optional(readBoolean, 'active enabled 有効'),
    },
  },
};

import { PREFECTURES } from '@sabacho/functions/models/prefectures.js';
import { documentId, ID_MAX, webAddress } from '@sabacho/functions/models/values.js';
import { once } from 'es-toolkit';
import { ImportError } from '../errors.js';
import { spellingLookup } from '../spelling.js';

// A reader turns a cell's text into its value, or throws the rest of a sentence about that text.

export const readText = (text) => text.normalize('NFC');

export function readId(text) {
  const id = text.normalize('NFKC');
  if (documentId.safeParse(id).success) return id;
  throw new ImportError(`cannot be an id. Use up to ${ID_MAX} of A-Z, a-z, 0-9, - and _.`);
}

export function readWebAddress(text) {
  // A path may really hold full-width characters; a full-width start means it was all typed so.
  const typed = /^[!-~]/.test(text) ? text : text.normalize('NFKC');
  const address = /^www\./i.test(typed) ? `https://${typed}` : typed;
  if (webAddress.safeParse(address).success && URL.canParse(address)) return address;
  throw new ImportError('is not a web address. Write one, starting with https:// or http://.');
}

export function choiceReader(spellingsByValue, advice) {
  const valueOf = spellingLookup(spellingsByValue);
  const fix = advice ?? `Write one of: ${Object.keys(spellingsByValue).join(', ')}.`;
  return (text) => {
    const value = valueOf(text);
    if (value === undefined) throw new ImportError(`is unknown. ${fix}`);
    return value;
  };
}

const readTrueOrFalse = choiceReader({
  true: ['yes', 'y', 'on', '1', 'はい', '有効'],
  false: ['no', 'n', 'off', '0', 'いいえ', '無効', '停止'],
});

export const readBoolean = (text) =>
  readTrueOrFalse(text.replace(/^[○〇◯]$/, 'true').replace(/^[×✕]$/, 'false')) === 'true';

const ROMAN_SUFFIXES = { 都: 'to', 道: '', 府: 'fu', 県: 'ken' };

const readPrefectureName = choiceReader(
  Object.fromEntries(
    PREFECTURES.map(({ code, ja, en }) => [
      code,
      [
        ja,
        ja.replace(/[都府県]$/, ''),
        en,
        `${en}-${ROMAN_SUFFIXES[ja.at(-1)]}`,
        `${en} Prefecture`,
        `JP-${code}`,
        `${code} ${ja}`,
      ],
    ]),
  ),
  'Write a code from 1 to 47, or a name such as 大阪府 or Osaka.',
);

export function readPrefecture(text) {
  // Excel takes 01 for a number, and saves it as 1 or 1.00.
  const number = Number(text.normalize('NFKC').replace(',', '.'));
  if (Number.isNaN(number)) return readPrefectureName(text);
  const prefecture = PREFECTURES[number - 1];
  if (!prefecture) throw new ImportError('is unknown. Prefecture codes run from 1 to 47.');
  return prefecture.code;
}

const countryReader = once(() => {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const names = ['en', 'ja'].map(
    (language) => new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }),
  );
  // Intl also names withdrawn codes, such as DD for Germany, but replaces them in a locale.
  const isCurrent = (code) => names[0].of(code) && new Intl.Locale(`und-${code}`).region === code;
  const codes = letters.flatMap((first) => letters.map((last) => first + last)).filter(isCurrent);
  const spellings = Object.fromEntries(
    codes.map((code) => [code, names.map((name) => name.of(code))]),
  );
  spellings.US.push('USA', 'アメリカ', '米国');
  spellings.GB.push('UK', '英国');
  spellings.HK.push('Hong Kong', '香港');
  return choiceReader(spellings, 'Write a two-letter ISO 3166 code such as JP, TW or US.');
});

export const readCountry = (text) => countryReader()(text);

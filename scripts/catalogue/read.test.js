import Encoding from 'encoding-japanese';
import { range } from 'es-toolkit';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { MAX_BYTES } from './file.js';
import { readDocuments } from './read.js';
import { MAX_ROWS } from './table.js';

const folder = await mkdtemp(path.join(tmpdir(), 'sheets-'));
afterAll(() => rm(folder, { recursive: true }));

async function read(kind, content) {
  const file = path.join(folder, 'sheet.csv');
  await writeFile(file, content);
  return readDocuments(kind, file);
}

describe('fields', () => {
  const CLEAN =
    'name,prefecture,address,lat,lng,kind\n砦Ⅱ,01,安平町,42.84,141.8,outdoor\n髙台,27,,,,indoor\n';
  const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

  test.each([
    ['a clean file', CLEAN],
    ['a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['Shift_JIS', Buffer.from(Encoding.convert(Encoding.stringToCode(CLEAN), 'SJIS', 'UNICODE'))],
    ['UTF-16 with tabs', utf16(CLEAN.replaceAll(',', '\t'))],
    ['big-endian UTF-16', utf16(CLEAN).swap16()],
    ['decimal commas', `sep=;\n${CLEAN.replaceAll(',', ';').replaceAll('.', ',')}`],
    ['a title and empty rows', `Fields, 2027\n\n${CLEAN.replaceAll('\n', '\n,,,,,\n')}`],
    ['a repeated header', CLEAN.replace('髙台', `${CLEAN.split('\n')[0]}\n髙台`)],
    [
      'Japanese',
      '名前,都道府県,住所,緯度（度）,経度,種別\n砦Ⅱ,北海道,安平町,４２．８４,１４１．８,屋外\n髙台,大阪,不明,－,－,ｲﾝﾄﾞｱ',
    ],
    [
      'typing',
      'KIND, Name, Prefecture, Address Text, Longitude, Latitude\nアウトドア, "砦Ⅱ", 1, 安平町, 141.8, 42.84\n屋内, 髙台, Osaka',
    ],
  ])('are the same with %s', async (_, content) => {
    expect(await read('fields', content)).toStrictEqual({
      notes: [],
      documents: [
        {
          id: '3e44f07b4675d96723aa',
          name: '砦Ⅱ',
          prefecture: '01',
          addressText: '安平町',
          lat: 42.84,
          lng: 141.8,
          kind: 'outdoor',
        },
        { id: '69acbd487758960fe71b', name: '髙台', prefecture: '27', kind: 'indoor' },
      ],
    });
  });

  test('may share a name when each has an id', async () => {
    const { documents } = await read('fields', 'id,name,prefecture\neast,Base,12\nwest,Base,12');
    expect(documents.map(({ id }) => id)).toEqual(['east', 'west']);
  });

  test('drop a precision that has no position, and mention a column that was skipped', async () => {
    const { documents, notes } = await read(
      'fields',
      'name,prefecture,precision,adress,メモ\nBase,12,exact,印西市,x',
    );
    expect(Object.keys(documents[0])).toEqual(['id', 'name', 'prefecture']);
    expect(notes).toEqual(['Column 4 was skipped: its header, "adress", is unknown.']);
  });

  test.each([
    [',B,13,139.7,35.6', 'latitude 139.7 and longitude 35.6 are swapped'],
    [',B,13,0,0', 'latitude 0 and longitude 0 are outside Japan'],
    [',B,13,35.6,', 'latitude 35.6 has no longitude'],
    [',B,13,,139.7', 'longitude 139.7 has no latitude'],
    [',B,Edo', 'prefecture "Edo" is unknown'],
    [',,13', 'name has no value'],
    [',#REF!,13', 'name "#REF!" is a formula error'],
    [',B\ufffd,13', 'name "B\ufffd" has unreadable characters'],
    [`,${'x'.repeat(201)},13`, `name "${'x'.repeat(60)}…" is too long`],
    [',ＯＬＤ　ｍｉｌｌ,東京都', 'duplicate of line 4, with the same prefecture and name'],
    ['mill,B,13', 'duplicate of line 4, with the same id "mill"'],
    [',B,13,35,6,139,7', '"139" is beyond the last column'],
    [',"B,13\r\n,C,13', 'a quotation mark is unmatched'],
  ])('refuse %j by its line in the file', async (row, cause) => {
    const above = 'Title\r\n\r\nid,name,prefecture,lat,lng\r\nmill,"Old\nMill",13,,\r\n\r\n';
    await expect(read('fields', above + row)).rejects.toThrow(`Line 7: ${cause}`);
  });

  test('list every bad row, up to a screenful', async () => {
    await expect(read('fields', `name,prefecture\n${'Base,99\n'.repeat(60)}`)).rejects.toThrow(
      /^Line 2: .*\nLine 51: [^\n]*\n…and 10 more/s,
    );
  });
});

describe('guns', () => {
  const HEADER = 'メーカー,モデル名,種別,動力,全長(cm),重量（kg）';

  test.each(['tokyo-marui', 'TOKYO MARUI', '東京マルイ', '東京ﾏﾙｲ'])(
    'find the maker %s',
    async (maker) => {
      const { documents } = await read(
        'guns',
        `${HEADER}\n${maker},M4A1,ライフル,電動,85.1,"2,950 g"`,
      );
      expect(documents).toEqual([
        {
          id: '25446ccc3a85c86ef49b',
          makerId: 'tokyo-marui',
          model: 'M4A1',
          type: 'rifle',
          power: 'electric',
          lengthMm: 851,
          weightG: 2950,
        },
      ]);
    },
  );

  test.each(['Classic Army', 'マルシン'])(
    'give the new maker %s the id that it will get',
    async (name) => {
      const makers = await read('makers', `name\n${name}`);
      const guns = await read('guns', `${HEADER}\n${name},M1,rifle,gas`);
      expect(guns.documents[0].makerId).toBe(makers.documents[0].id);
      expect(guns.notes).toEqual([expect.stringContaining(name)]);
    },
  );
});

test.each([
  ['nothing', '\n \n', 'The file is empty'],
  ['no header', 'Base,12', 'No header row found'],
  [
    'a required column missing',
    'name,address\nBase,印西市',
    'Line 1: the header has no prefecture',
  ],
  [
    'a column twice',
    '\nname,prefecture,名前',
    'Line 2: the columns "name" and "名前" mean the same',
  ],
  ['a workbook', 'PK\x03\x04\x14\x00', 'is a workbook'],
  ['too many bytes', Buffer.alloc(MAX_BYTES + 1, 'a'), 'over the limit of 10 MB'],
  [
    'too many rows',
    `name,prefecture\n${range(MAX_ROWS + 1).join(',13\n')},13`,
    'over the limit of 10,000 rows',
  ],
])('a file with %s is refused', async (_, content, message) => {
  await expect(read('fields', content)).rejects.toThrow(message);
});

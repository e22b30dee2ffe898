import { groupBy } from 'es-toolkit';
import Papa from 'papaparse';

// Japanese Excel reads a file without this mark as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';
// Wider than Papa's own pattern, which misses full-width signs and text of several lines.
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

const COLUMNS = [
  'date',
  'time',
  'field',
  'prefecture',
  'game',
  'result',
  'kills',
  'deaths',
  'mode',
  'gun',
  'flag',
  'note',
];

/** A row for each game, oldest first. The day's note stands on its first game. */
export function gamesCsv({ checkIns, games, equipment, t, format }) {
  const gamesByDay = groupBy(games, ({ checkInId }) => checkInId);
  const gunNames = new Map(equipment.map(({ id, name }) => [id, name]));

  const data = [...checkIns].reverse().flatMap((day) => {
    const visit = [
      format.date(day.checkedInAt, 'spreadsheet'),
      format.date(day.checkedInAt, 'time'),
      day.fieldName,
      day.prefecture && format.prefecture(day.prefecture),
    ];
    return (gamesByDay[day.id] ?? []).map((game, index) => [
      ...visit,
      index + 1,
      t(`results.${game.result}`),
      game.kills,
      game.deaths,
      game.mode && t(`modes.${game.mode}`),
      gunNames.get(game.equipmentId),
      game.tookFlag ? 1 : 0,
      index === 0 ? day.note : '',
    ]);
  });

  const fields = COLUMNS.map((column) => t(`csv.${column}`));
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_START });
}

import { type DateOrder, parseDate, parseDateList } from './parse-date';
import { parseHours } from './parse-hours';

export type CellParsers = ReturnType<typeof createCellParsers>;

/** Hours and dates repeat from row to row, and moment's strict parsing is slow. */
function memoizeParser<Value>(parse: (text: string) => Value): (text: string) => Value {
  const valuesByText = new Map<string, { value: Value }>();
  return (text) => {
    const result = valuesByText.get(text) ?? { value: parse(text) };
    valuesByText.set(text, result);
    return result.value;
  };
}

/** The parsers for one file. */
export function createCellParsers(dateOrder?: DateOrder) {
  return {
    parseHours: memoizeParser(parseHours),
    parseDate: memoizeParser((text) => parseDate(text, dateOrder)),
    parseDateList: memoizeParser((text) => parseDateList(text, dateOrder)),
  };
}

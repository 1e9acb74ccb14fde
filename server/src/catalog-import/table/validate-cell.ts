/** A workbook and its CSV export hold these texts in place of a failed formula's result. */
const FORMULA_ERROR =
  /^(#(N\/A|NV|NAME\?|GETTING_DATA|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR|BEZUG|WERT)!)|Err:\d+)$/;
/** U+FFFD, or a run of Latin-1 characters that no word has, such as "Á¾·Î" for "종로". */
const GARBLED_TEXT = /\uFFFD|[\u00A1-\u00FF]{4}/;

/** Returns why no column can store the text, or null. */
export function validateCell(text: string): string | null {
  if (FORMULA_ERROR.test(text)) return 'Formula error. Fix the formula, or type the value.';
  if (GARBLED_TEXT.test(text)) return 'Garbled characters. Save the file as CSV UTF-8 or xlsx.';
  return null;
}

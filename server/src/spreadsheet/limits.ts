import {MEGABYTE, REGISTER_LIMITS} from '@field/core/register/sheet';
import {UnreadableRegister} from '@field/core/register/texts';

export function checkFileSize(bytes: number) {
  const max = REGISTER_LIMITS.fileMb;
  if (bytes > max * MEGABYTE)
    throw new UnreadableRegister({code: 'registerTooLarge', params: {max}});
}

/** The header does not count. */
export function checkRowCount(filledRows: number) {
  const max = REGISTER_LIMITS.rows;
  if (filledRows > max + 1) throw new UnreadableRegister({code: 'tooManyRows', params: {max}});
}

export function checkColumnCount(columns: number) {
  const max = REGISTER_LIMITS.columns;
  if (columns > max) throw new UnreadableRegister({code: 'tooManyColumns', params: {max}});
}

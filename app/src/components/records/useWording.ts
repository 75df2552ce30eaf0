import {useBook} from '../context/storeHooks';
import {useFormats} from '../context/workspace';
import type {Wording} from './fieldText';

/** What `fieldText` needs. It is a new object whenever a record has changed. */
export function useWording(): Wording {
  const formats = useFormats();
  return useBook(book => ({book, formats}), [formats]);
}

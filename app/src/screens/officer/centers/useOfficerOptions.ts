import {activeOfficers, openCentersOf} from '@field/core/centers/assignment';
import {useBook} from '../../../components/context/storeHooks';
import type {Option} from '../../../components/dialog/Chooser';
import {useTranslation} from '../../../locales/useTranslation';
import {dotted} from './meetingText';

/** Those who can take a center, each with her present load. */
export function useOfficerOptions(): Option[] {
  const {t} = useTranslation();
  return useBook(
    book =>
      activeOfficers(book).map(({id, name, role}) => ({
        value: id,
        label: name,
        detail: dotted(
          t(`words.role.${role}`),
          t('centers.count', {count: openCentersOf(book, id).length}),
        ),
      })),
    [t],
  );
}

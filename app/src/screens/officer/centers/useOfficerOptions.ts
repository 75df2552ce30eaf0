import {activeOfficers, openCentersOf} from '@field/core/centers/assignment';
import {useBook} from '../../../components/context/storeHooks';
import type {Option} from '../../../components/dialog/Chooser';
import {useTranslation} from '../../../locales/useTranslation';
import {dotted} from './meetingText';

/** The officers who can take a center, with their present loads. */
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

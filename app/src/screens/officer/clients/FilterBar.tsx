import {CLIENT_STATUSES} from '@field/core/clients/client';
import {ChipRow} from '../../../components/Chip';
import {useBook} from '../../../components/context/storeHooks';
import {FilterChip} from '../../../components/FilterChip';
import {useTranslation} from '../../../locales/useTranslation';
import {optionsOf} from '../clientForms/optionsOf';
import type {Filters} from './useClientList';

const STATUSES = ['draft', ...CLIENT_STATUSES] as const;

export function FilterBar({filters, onChange}: {filters: Filters; onChange(next: Filters): void}) {
  const {t} = useTranslation();
  const {centerId, groupId, status} = filters;
  const {centers, groups} = useBook(
    book => ({
      centers: optionsOf(book.all('center')),
      // Group names repeat from center to center.
      groups: optionsOf(
        centerId ? book.find('group', 'centerId', centerId) : book.all('group'),
      ).map(option => ({
        ...option,
        detail: book.get('center', book.get('group', option.value)?.centerId)?.name,
      })),
    }),
    [centerId],
  );
  return (
    <ChipRow>
      <FilterChip
        label={t('records.field.centerId')}
        options={centers}
        value={centerId}
        onChange={chosen => onChange({centerId: chosen, status})}
      />
      <FilterChip
        label={t('records.field.groupId')}
        options={groups}
        value={groupId}
        onChange={chosen => onChange({...filters, groupId: chosen})}
      />
      <FilterChip
        label={t('records.field.status')}
        options={STATUSES.map(value => ({value, label: t(`words.status.${value}`)}))}
        value={status}
        onChange={chosen => onChange({...filters, status: chosen})}
      />
    </ChipRow>
  );
}

import type {Center} from '@field/core/centers/center';
import type {Client} from '@field/core/clients/client';
import {distinctName} from '../../components/records/clientName';
import type {Book} from '@field/core/records/book';
import type {TableColumn} from '../../components/table/columns';
import {t} from '../../locales/i18n';

export const clientColumns = (book: Book): TableColumn<{client: Client; center: Center}>[] => [
  {title: t('reports.client'), text: ({client}) => distinctName(client.id, book) ?? '', share: 1.6},
  {title: t('reports.center'), text: ({center}) => center.name, share: 1.2},
];

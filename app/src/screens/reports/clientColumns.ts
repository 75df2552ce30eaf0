import type {Center} from '@field/core/centers/center';
import type {Client} from '@field/core/clients/client';
import type {TableColumn} from '../../components/table/columns';
import {t} from '../../locales/i18n';

export const clientColumns = (): TableColumn<{client: Client; center: Center}>[] => [
  {title: t('reports.client'), text: ({client}) => client.displayName, share: 1.4},
  {title: t('reports.center'), text: ({center}) => center.name, share: 1.2},
];

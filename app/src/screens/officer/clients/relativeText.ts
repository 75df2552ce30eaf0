import type {Client} from '@field/core/clients/client';
import {t} from '../../../locales/i18n';

/** What tells apart two clients of one name, if it is known. */
export const relativeText = (client: Pick<Client, 'relativeName'> | undefined) =>
  client?.relativeName ? t('clients.relative', {name: client.relativeName}) : undefined;

import type {Client} from '@field/core/clients/client';
import {survivorOf} from '@field/core/clients/merge';
import {Button} from '../../../components/Button';
import {useBook} from '../../../components/context/storeHooks';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

/** In place of the profile of a duplicate, to whom no more work can be added. */
export function MergedClient({client: {id, displayName: name}}: {client: Client}) {
  const {t} = useTranslation();
  const stack = useStack();
  const survivor = useBook(book => book.get('client', survivorOf(book, id)), [id]);
  return (
    <Screen title={t('profile.title')}>
      <EmptyState
        icon="merge"
        title={t('merge.merged.title', {name})}
        detail={t(survivor ? 'merge.merged.detail' : 'merge.merged.elsewhere')}
        action={
          survivor && {
            label: t('merge.merged.open'),
            onPress: () => stack.replace('Client', {clientId: survivor.id}),
          }
        }
      />
      <Button
        variant="link"
        icon="history"
        label={t('history.title')}
        onPress={() => stack.navigate('History', {entity: 'client', id})}
      />
    </Screen>
  );
}

import type {LeftOut} from '@field/offline/store/leftOut';
import {Card} from '../../../components/Card';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {ListRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

/** A new client whose onboarding the server has not accepted. */
export function UnregisteredCard({pending: {subject}}: LeftOut) {
  const {t} = useTranslation();
  const stack = useStack();
  const {name = '', clientId = ''} = subject;
  return (
    <Card dense>
      <ListRow
        icon="account-alert"
        iconTone="danger"
        title={name}
        detail={t('stuck.client.title')}
        onPress={() => stack.push('Client', {clientId})}>
        <SyncBadge id={clientId} />
      </ListRow>
    </Card>
  );
}

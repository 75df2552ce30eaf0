import {useRecords} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {HomeTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

export function ClientsTile() {
  const {t} = useTranslation();
  const [clients, formats, stack] = [useRecords('client'), useFormats(), useStack()];
  return (
    <HomeTile
      icon="account-group"
      label={t('clients.title')}
      value={formats.number(clients.length)}
      onPress={() => stack.navigate('Clients')}
    />
  );
}

import {REGISTER_LIMITS} from '@field/core/register/sheet';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useWorkspace} from '../../../components/context/workspace';
import {Icon} from '../../../components/Icon';
import {Column} from '../../../components/layout';
import {IconLine} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {downloadExport} from './registerApi';

export function ImportStart() {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  return (
    <Card>
      <Icon name="file-table" size={40} tone="primary" />
      <Text variant="heading">{t('register.import.intro')}</Text>
      <Text>{t('register.import.introDetail')}</Text>
      <Column gap="sm">
        <IconLine
          icon="file-check"
          text={t('register.import.kinds', {mb: REGISTER_LIMITS.fileMb})}
        />
        <IconLine icon="account-tie" text={t('register.import.first')} />
        <IconLine icon="content-duplicate" text={t('register.import.twice')} />
      </Column>
      <Button
        variant="outline"
        icon="download"
        label={t('register.import.template')}
        onPress={() => downloadExport(api, 'register-template', {kind: 'template', format: 'xlsx'})}
      />
    </Card>
  );
}

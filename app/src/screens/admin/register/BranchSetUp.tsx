import {Card} from '../../../components/Card';
import {useRecords} from '../../../components/context/storeHooks';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

/** The steps from an empty branch to its first sheet. */
export function BranchSetUp() {
  const {t} = useTranslation();
  const stack = useStack();
  const hasOfficer = useRecords('officer').some(({role, active}) => role === 'officer' && active);
  const hasProduct = useRecords('loanProduct').length > 0;
  return (
    <Section title={t('centers.setUp.title')}>
      <Card divided>
        <ListRow
          icon={hasOfficer ? 'check-circle' : 'numeric-1-circle'}
          iconTone={hasOfficer ? 'success' : 'primary'}
          title={t('centers.setUp.officer')}
          detail={t('centers.setUp.officerDetail')}
          onPress={() => stack.navigate('Officers')}
        />
        <ListRow
          icon={hasProduct ? 'check-circle' : 'numeric-2-circle'}
          iconTone={hasProduct ? 'success' : 'primary'}
          title={t('register.setUp.product')}
          detail={t('register.setUp.productDetail')}
          onPress={() => stack.navigate('ProductForm', {})}
        />
        <ListRow
          icon="numeric-3-circle"
          title={t('register.setUp.import')}
          detail={t('register.setUp.importDetail')}
          onPress={() => stack.navigate('Import')}
        />
        <ListRow
          icon="home-plus"
          iconTone="neutral"
          title={t('centers.setUp.center')}
          detail={t('centers.setUp.centerDetail')}
          onPress={() => stack.navigate('CenterForm', {})}
        />
      </Card>
    </Section>
  );
}

import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {DraftCard, useDrafts} from './DraftCard';

const SHOWN = 2;

/** On Home, so that work cut short by a kill is one tap away. */
export function DraftsSection() {
  const {t} = useTranslation();
  const [drafts, stack] = [useDrafts(), useStack()];
  if (drafts.length === 0) return null;
  const all = {
    label: t('onboarding.drafts.all', {count: drafts.length}),
    onPress: () => stack.navigate('Clients', {status: 'draft'}),
  };
  return (
    <Section title={t('onboarding.drafts.title')} link={drafts.length > SHOWN ? all : undefined}>
      {drafts.slice(0, SHOWN).map(draft => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Section>
  );
}

import {useState} from 'react';
import type {CenterRoster} from '@field/core/centers/members';
import type {Center} from '@field/core/centers/center';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {StatRow, StatTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {MemberRow} from '../groups/MemberRow';

const STATUS_TONES = [
  ['active', 'success'],
  ['pending', 'warning'],
  ['closed', 'neutral'],
] as const;
const FIRST_ROWS = 5;

export function CenterMembers({center, roster}: {center: Center; roster: CenterRoster}) {
  const {t} = useTranslation();
  const stack = useStack();
  const [showsAll, setShowsAll] = useState(false);
  const {byStatus, ungrouped} = roster;
  const centerId = center.id;
  const shown = showsAll ? ungrouped : ungrouped.slice(0, FIRST_ROWS);
  return (
    <>
      <Section
        title={t('centers.members.title')}
        link={{
          label: t('centers.members.all'),
          onPress: () => stack.navigate('Clients', {centerId}),
        }}>
        <StatRow>
          {STATUS_TONES.map(([status, tone]) => (
            <StatTile
              key={status}
              label={t(`words.status.${status}`)}
              value={byStatus[status]}
              tone={tone}
            />
          ))}
        </StatRow>
        {!center.closed && (
          <Button
            tone="success"
            icon="account-plus"
            label={t('centers.members.newClient')}
            onPress={() => stack.navigate('Onboarding', {centerId})}
          />
        )}
      </Section>
      {ungrouped.length > 0 && (
        <Section title={t('centers.members.ungrouped')}>
          <Card divided>
            {shown.map(client => (
              <MemberRow key={client.id} client={client} />
            ))}
            {shown.length < ungrouped.length && (
              <Button
                variant="link"
                label={t('centers.members.ungroupedMore', {count: ungrouped.length})}
                onPress={() => setShowsAll(true)}
              />
            )}
          </Card>
        </Section>
      )}
    </>
  );
}

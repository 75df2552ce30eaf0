import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Client} from '@field/core/clients/client';
import {revision} from '@field/offline/store/edits';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {isSaved, useBook, useStore} from '../../../components/context/storeHooks';
import {useBranch} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {useDocumentUri} from '../../../components/files/useDocumentUri';
import {Column, Row} from '../../../components/layout';
import type {Difference} from '../../../components/records/differences';
import {recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {NARROW_TEXT_SCALE, space} from '../../../components/theme';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {useVerdictToast} from '../../officer/sync/useVerdictToast';
import {comparedFacts} from './comparedFacts';

/** Two records side by side, of which the administrator picks the one that stays. */
export function MergeComparison({first, second}: {first: Client; second: Client}) {
  const {t} = useTranslation();
  const [store, stack, wording, {country}] = [useStore(), useStack(), useWording(), useBranch()];
  const reportVerdict = useVerdictToast();
  const [survivorId, setSurvivorId] = useState<string>();
  const [survivor, duplicate] = survivorId === second.id ? [second, first] : [first, second];
  const merging = [
    revision('client', duplicate.id, {mergedIntoId: survivor.id, closeReason: t('merge.reason')}),
  ];
  const facts = useBook(
    () => comparedFacts(first, second, wording, country),
    [first, second, wording],
  );
  const [obstacle] = useBook(() => (survivorId ? store.problemsWith(merging) : []), [survivorId]);
  const nameOf = ({displayName: name, centerId}: Client) =>
    t('merge.inCenter', {name, center: recordName('center', centerId, wording.book)});

  async function merge() {
    const isSure = await confirm({
      title: t('merge.question'),
      detail: t('merge.outcome', {stays: nameOf(survivor), goes: nameOf(duplicate)}),
      confirmLabel: t('merge.action'),
      tone: 'danger',
    });
    if (!isSure || !isSaved(await store.save(merging))) return;
    reportVerdict({done: t('merge.done')});
    stack.popTo('Client', {clientId: survivor.id});
  }

  const footer = (
    <>
      {(obstacle || !survivorId) && (
        <Text aria-live="polite" tone={obstacle && 'danger'}>
          {obstacle ? t('merge.cannot', {problem: problemText(obstacle)}) : t('merge.who')}
        </Text>
      )}
      <Button
        tone="success"
        label={t('merge.action')}
        disabled={!survivorId || !!obstacle}
        onPress={merge}
      />
    </>
  );
  return (
    <Screen title={t('merge.title')} footer={footer}>
      <Card divided>
        <Row role="radiogroup" aria-label={t('merge.who')} style={[styles.pair, styles.fact]}>
          {[first, second].map(client => (
            <Candidate
              key={client.id}
              client={client}
              stays={client.id === survivorId}
              onPress={() => setSurvivorId(client.id)}
            />
          ))}
        </Row>
        {facts.map(fact => (
          <Fact key={fact.field} {...fact} />
        ))}
      </Card>
    </Screen>
  );
}

function Candidate({client, stays, onPress}: {client: Client; stays: boolean; onPress(): void}) {
  const {t} = useTranslation();
  const name = client.displayName;
  return (
    <Column grow gap="xs" style={styles.candidate}>
      <Avatar name={name} uri={useDocumentUri(client.photoDocId)} size={68} />
      <Text variant="strong" maxFontSizeMultiplier={NARROW_TEXT_SCALE} style={styles.name}>
        {name}
      </Text>
      <Chip
        role="radio"
        aria-checked={stays}
        aria-label={t('merge.keepNamed', {name})}
        label={t('merge.keep')}
        selected={stays}
        onPress={onPress}
      />
    </Column>
  );
}

/** What differs is in bold. */
const Fact = ({label, left, right}: Difference) => (
  <Column gap="none" accessible style={styles.fact}>
    <Text variant="detail">{label}</Text>
    <Row style={styles.pair}>
      {[left, right].map((text, side) => (
        <Column key={side} grow>
          <Text
            variant={left === right ? 'body' : 'strong'}
            maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
            {text}
          </Text>
        </Column>
      ))}
    </Row>
  </Column>
);

const styles = StyleSheet.create({
  pair: {alignItems: 'stretch'},
  fact: {paddingVertical: space.sm},
  candidate: {alignItems: 'flex-start', paddingTop: space.sm},
  name: {flexGrow: 1},
});

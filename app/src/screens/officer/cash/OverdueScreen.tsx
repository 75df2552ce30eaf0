import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {type Overdue, overdueClients} from '@field/core/cash/overdue';
import type {Client} from '@field/core/clients/client';
import type {Book} from '@field/core/records/book';
import {pinOf} from '@field/core/clients/addressForm';
import {sumAmounts} from '@field/core/values/money';
import {useIsPastFirstFrame} from '../../../components/BelowFold';
import {Button} from '../../../components/Button';
import {CallButton} from '../../../components/CallButton';
import {Card} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Dialog} from '../../../components/dialog/Dialog';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {Column, Row} from '../../../components/layout';
import {List} from '../../../components/List';
import {PlaceMap} from '../../../components/map/PlaceMap';
import {useClientName} from '../../../components/records/useClientName';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {space} from '../../../components/theme';
import {HomeTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {UnsubmittedSheets} from '../collections/UnsubmittedSheets';
import {addressesOf, addressName} from '../profile/clientParts';
import {VisitDialog} from '../visits/VisitDialog';
import {PaymentDialog} from './PaymentDialog';
import {UnpostedCashNotes} from './UnpostedCashNotes';

type Task = {kind: 'pin' | 'visit' | 'pay'; client: Client};

const pinsOf = (book: Book, clientId: string) =>
  addressesOf(book, clientId).flatMap(address => {
    const pin = pinOf(address);
    const directions = [address.line, address.landmark].filter(Boolean).join(' · ');
    return pin ? {...pin, id: address.id, title: addressName(address), directions} : [];
  });

function DoorDialog({client, onClose}: {client: Client; onClose(): void}) {
  const {t} = useTranslation();
  const pins = useBook(book => pinsOf(book, client.id), [client.id, t]);
  return (
    <Dialog title={client.displayName} onClose={onClose} cancel={{label: t('common.close')}}>
      <PlaceMap pins={pins} height={200} />
      {pins.map(({id, title, directions}) => (
        <ListRow key={id} icon="map-marker" title={title} detail={directions} />
      ))}
    </Dialog>
  );
}

function OverdueCard({client, arrears, daysLate, start}: Overdue & {start(task: Task): void}) {
  const {t} = useTranslation();
  const [{money}, stack] = [useFormats(), useStack()];
  const {id: clientId, phone} = client;
  const name = useClientName()(client);
  const hasPin = useBook(book => pinsOf(book, clientId).length > 0, [clientId]);
  const link = (kind: 'pin' | 'visit') => (
    <Button
      variant="link"
      label={t(`overdue.${kind}`)}
      spokenLabel={t(`overdue.${kind}Of`, {name})}
      onPress={() => start({kind, client})}
    />
  );
  return (
    <Card divided role="group" aria-label={name}>
      <ListRow
        title={name}
        detail={useRecord('center', client.centerId)?.name}
        onPress={() => stack.navigate('Client', {clientId})}
        trailing={<Text variant="heading">{money(arrears)}</Text>}>
        <Text variant="detail" tone="warning">
          {t('overdue.days', {count: daysLate})}
        </Text>
        <UnpostedCashNotes client={client} />
      </ListRow>
      <Row gap="none" wrap style={styles.actions}>
        {!!phone && <CallButton phone={phone} name={name} />}
        {hasPin && link('pin')}
        {link('visit')}
        <Column grow />
        <Button
          variant="link"
          tone="success"
          label={t('payment.take')}
          spokenLabel={t('payment.takeFrom', {name})}
          onPress={() => start({kind: 'pay', client})}
        />
      </Row>
    </Card>
  );
}

function useOverdue(isWanted = true) {
  const today = useToday();
  return useBook(book => (isWanted ? overdueClients(book, today) : []), [today, isWanted]);
}

export function OverdueScreen() {
  const {t} = useTranslation();
  const [{money}, list] = [useFormats(), useOverdue()];
  // The dialogs are the screen's, since a payment takes its client's card off the list.
  const [task, setTask] = useState<Task>();
  const onClose = () => setTask(undefined);
  const renderItem = useCallback((each: Overdue) => <OverdueCard {...each} start={setTask} />, []);
  const amount = money(sumAmounts(list.map(each => each.arrears)));
  return (
    <Screen title={t('overdue.title')} scroll={false}>
      <List
        items={list}
        keyOf={({client}) => client.id}
        renderItem={renderItem}
        header={
          <Column>
            <UnsubmittedSheets />
            {list.length > 0 && (
              <Text variant="strong">{t('overdue.summary', {count: list.length, amount})}</Text>
            )}
          </Column>
        }
        empty={
          <EmptyRecords
            icon="calendar-check"
            title={t('overdue.empty.title')}
            detail={t('overdue.empty.detail')}
          />
        }
      />
      {task?.kind === 'pay' && <PaymentDialog client={task.client} onClose={onClose} />}
      {task?.kind === 'pin' && <DoorDialog client={task.client} onClose={onClose} />}
      {task?.kind === 'visit' && (
        <VisitDialog target={{clientId: task.client.id}} onClose={onClose} />
      )}
    </Screen>
  );
}

export function OverdueTile() {
  const {t} = useTranslation();
  // Every loan is read, which must not hold up Home's first frame.
  const isCounted = useIsPastFirstFrame();
  const [stack, {length}] = [useStack(), useOverdue(isCounted)];
  return (
    <HomeTile
      icon="calendar-alert"
      label={t('overdue.title')}
      value={isCounted ? length : ' '}
      tone={length > 0 ? 'warning' : undefined}
      onPress={() => stack.navigate('Overdue')}
    />
  );
}

const styles = StyleSheet.create({actions: {columnGap: space.sm}});

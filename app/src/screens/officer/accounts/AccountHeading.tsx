import type {ReactNode} from 'react';
import {useRecord} from '../../../components/context/storeHooks';
import {Column, Row} from '../../../components/layout';
import {useClientName} from '../../../components/records/useClientName';
import {Text} from '../../../components/Text';

type Props = {clientId: string; detail?: string; pill: ReactNode};

export function AccountHeading({clientId, detail, pill}: Props) {
  const client = useRecord('client', clientId);
  const nameOf = useClientName();
  return (
    <Row>
      <Column grow gap="none">
        <Text variant="heading">{client && nameOf(client)}</Text>
        <Text variant="detail">{detail}</Text>
      </Column>
      {pill}
    </Row>
  );
}

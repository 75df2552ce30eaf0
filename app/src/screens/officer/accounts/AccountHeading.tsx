import type {ReactNode} from 'react';
import {useRecord} from '../../../components/context/storeHooks';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';

type Props = {clientId: string; detail?: string; pill: ReactNode};

export function AccountHeading({clientId, detail, pill}: Props) {
  const client = useRecord('client', clientId);
  return (
    <Row>
      <Column grow gap="none">
        <Text variant="heading">{client?.displayName}</Text>
        <Text variant="detail">{detail}</Text>
      </Column>
      {pill}
    </Row>
  );
}

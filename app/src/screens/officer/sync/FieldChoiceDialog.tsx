import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Dispute} from '@field/offline/store/dispute';
import {Dialog} from '../../../components/dialog/Dialog';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {useWording} from '../../../components/records/useWording';
import {Text} from '../../../components/Text';
import {colors, NARROW_TEXT_SCALE, radius, space} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useTranslation} from '../../../locales/useTranslation';
import {differencesIn} from './describeChoices';

type Props = {dispute: Dispute; onChoose(fromServer: string[]): unknown; onClose(): void};

/** Every field starts as the officer's. */
export function FieldChoiceDialog({dispute, onChoose, onClose}: Props) {
  const {t} = useTranslation();
  const wording = useWording();
  const [fromServer, setFromServer] = useState<string[]>([]);
  return (
    <Dialog
      title={t('stuck.choose.label')}
      onClose={onClose}
      action={{
        label: t('stuck.choose.save'),
        tone: 'success',
        onPress: () => onChoose(fromServer),
      }}>
      {dispute.differing.map(choice => {
        const differences = differencesIn(dispute, [choice], wording);
        const joined = (part: 'label' | 'left' | 'right') =>
          differences.map(difference => difference[part]).join(', ');
        const others = fromServer.filter(each => each !== choice);
        return (
          <Column key={choice} gap="xs">
            <Row spread wrap gap="xs">
              <Text variant="label">{joined('label')}</Text>
              {dispute.clashing.includes(choice) && (
                <Text variant="detail" tone="warning">
                  {t('stuck.choose.clash')}
                </Text>
              )}
            </Row>
            <Row gap="sm" role="radiogroup" aria-label={joined('label')} style={styles.pair}>
              <Side
                title={t('sync.conflict.mine')}
                text={joined('left')}
                isChosen={!fromServer.includes(choice)}
                onPress={() => setFromServer(others)}
              />
              <Side
                title={t('sync.conflict.server')}
                text={joined('right')}
                isChosen={fromServer.includes(choice)}
                onPress={() => setFromServer([...others, choice])}
              />
            </Row>
          </Column>
        );
      })}
    </Dialog>
  );
}

type SideProps = {title: string; text: string; isChosen: boolean; onPress(): void};

const Side = ({title, text, isChosen, onPress}: SideProps) => (
  <Touchable
    role="radio"
    aria-checked={isChosen}
    onPress={onPress}
    style={[styles.side, isChosen && styles.chosen]}>
    <Row gap="xs">
      <Icon
        name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        size={16}
        tone={isChosen ? 'primary' : 'neutral'}
      />
      <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
        {title}
      </Text>
    </Row>
    <Text variant="label" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
      {text}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  pair: {alignItems: 'stretch'},
  side: {
    flex: 1,
    justifyContent: 'flex-start',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
});

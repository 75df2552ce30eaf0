import {numberOf} from '@field/core/clients/identifierForm';
import {textsForm} from '@field/core/clients/optionalTexts';
import {birthDateOf} from '@field/core/clients/personalForm';
import {addressTexts} from '@field/core/clients/address';
import {clientTexts, displayNameOf} from '@field/core/clients/client';
import type {EntityName, Fields} from '@field/core/records/record';
import {ageOn} from '@field/core/values/dates';
import {maskIdentifier} from '@field/core/values/identifiers';
import {cleanText} from '@field/core/values/text';
import type {Answers, StepName} from '@field/offline/onboarding/drafts';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useBranch, useToday} from '../../../components/context/workspace';
import {factsIn} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {FactRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';

type Props = {answers: Answers; onEdit(step: StepName): void};

const lines = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join('\n');

/** The first three steps, to read back to the client before Submit. */
export function Recap({answers: {personal, identifiers, address}, onEdit}: Props) {
  const {t} = useTranslation();
  const [branch, today, wording] = [useBranch(), useToday(), useWording()];
  const birthDate = birthDateOf(personal, {branch, today});
  const {phone, ...texts} = textsForm(clientTexts, branch).safeParse(personal).data ?? {};
  const {line, landmark, ...placeTexts} = textsForm(addressTexts).safeParse(address).data ?? {};
  const labelled = (entity: EntityName, fields: Fields) =>
    factsIn(entity, fields, Object.keys(fields), wording).map(
      ({label, value}) => t('records.fact', {label}) + value,
    );
  const person = t(`onboarding.recap.${personal.birthDateEstimated ? 'personAbout' : 'person'}`, {
    name: displayNameOf(personal),
    age: birthDate ? ageOn(birthDate, today) : '',
  });
  const editLink = (step: StepName, part: string) => (
    <Button
      variant="link"
      label={t('common.edit')}
      spokenLabel={t('onboarding.recap.edit', {part})}
      onPress={() => onEdit(step)}
    />
  );

  return (
    <Card dense>
      <FactRow
        icon="account"
        label={t('onboarding.step.personal')}
        value={lines(person, phone && wording.formats.phone(phone), ...labelled('client', texts))}
        trailing={editLink('personal', t('onboarding.step.personal'))}
      />
      {identifiers.map((typed, index) => {
        const [{type, label}, value] = [typed, numberOf(typed)];
        const card = type === 'other' ? label : t(`words.identifierType.${type}`);
        return (
          !!value && (
            <FactRow
              key={index}
              icon="card-account-details"
              label={card}
              value={maskIdentifier(type, value, branch.country)}
              trailing={editLink('identifiers', card)}
            />
          )
        );
      })}
      <FactRow
        icon={address.pin ? 'map-marker-check' : 'map-marker'}
        label={t(`words.addressType.${address.type}`)}
        value={lines(
          line,
          t('clientForms.village', {
            village: cleanText(address.village),
            district: cleanText(address.district),
          }),
          ...labelled('address', placeTexts),
        )}
        trailing={editLink('address', t('onboarding.step.address'))}
      />
    </Card>
  );
}

import {useFieldArray, useFormContext} from 'react-hook-form';
import {
  type Answers,
  BLANK_DRAFT_IDENTIFIER,
  MAX_IDENTIFIERS,
} from '@field/offline/onboarding/drafts';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useWorkspace} from '../../../components/context/workspace';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {IdentifierFields} from '../clientForms/IdentifierFields';
import {ScanField} from '../clientForms/ScanField';
import {StepForm, type StepProps} from './StepForm';

export const IdentifiersStep = ({wizard}: StepProps) => (
  <StepForm wizard={wizard}>
    <IdentifierCards wizard={wizard} />
  </StepForm>
);

function IdentifierCards({wizard}: StepProps) {
  const {t} = useTranslation();
  const {folder} = useWorkspace();
  const rows = useFieldArray<Answers, 'identifiers'>({name: 'identifiers'});
  const {clearErrors} = useFormContext();

  function add() {
    // A second card may be what an error asked for.
    clearErrors();
    rows.append({...BLANK_DRAFT_IDENTIFIER, type: 'voterId'}, {shouldFocus: false});
  }

  async function remove(index: number) {
    const scan = wizard.keeper.draft.answers.identifiers[index]?.scan;
    rows.remove(index);
    if (scan) await folder.remove(scan.name);
  }

  return (
    <>
      {rows.fields.map((row, index) => (
        <Card key={row.id}>
          {rows.fields.length > 1 && (
            <Section
              title={t('onboarding.identifierNumber', {number: index + 1})}
              link={{
                label: t('common.remove'),
                spokenLabel: t('onboarding.removeIdentifier', {number: index + 1}),
                onPress: () => remove(index),
              }}
            />
          )}
          <IdentifierFields path={`identifiers.${index}`} autoFocus={row.value === ''} />
          <ScanField
            name={`identifiers.${index}.scan`}
            beforeCamera={() => wizard.keeper.flush()}
          />
        </Card>
      ))}
      {rows.fields.length < MAX_IDENTIFIERS && (
        <Button variant="link" icon="plus" label={t('onboarding.addIdentifier')} onPress={add} />
      )}
    </>
  );
}

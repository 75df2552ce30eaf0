import {useState} from 'react';
import type {Officer} from '@field/core/branch/officer';
import {byName} from '@field/core/values/order';
import {Chip} from '../../../components/Chip';
import {useRecords} from '../../../components/context/storeHooks';
import {useIsAdmin, useProfile, useToday} from '../../../components/context/workspace';
import {Chooser} from '../../../components/dialog/Chooser';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import {DayOnMap} from './DayOnMap';
import {DayPicker} from './DayPicker';

const rank = ({role, active}: Officer) => Number(role === 'admin') + 2 * Number(!active);

const fieldStaffFirst = (a: Officer, b: Officer) => rank(a) - rank(b) || byName(a, b);

export function PathScreen() {
  const {t} = useTranslation();
  const [profile, isAdmin] = [useProfile(), useIsAdmin()];
  const officers = [...useRecords('officer')].sort(fieldStaffFirst);
  const [date, setDate] = useState(useToday());
  const [chosenId, setChosenId] = useState(isAdmin ? officers[0]?.id : undefined);
  const [isChoosing, setChoosing] = useState(false);
  const officer = officers.find(({id}) => id === chosenId) ?? profile;
  return (
    <Screen
      title={t('path.title')}
      toolbar={
        <>
          {isAdmin && (
            <Chip
              icon="account-tie"
              trailingIcon="menu-down"
              label={officer.name}
              aria-label={t('common.labelled', {label: t('path.officer'), value: officer.name})}
              onPress={() => setChoosing(true)}
            />
          )}
          <DayPicker date={date} onChange={setDate} />
        </>
      }>
      <DayOnMap officerId={officer.id} date={date} />
      {isChoosing && (
        <Chooser
          title={t('path.officer')}
          options={officers.map(({id, name}) => ({value: id, label: name}))}
          value={officer.id}
          onChoose={setChosenId}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

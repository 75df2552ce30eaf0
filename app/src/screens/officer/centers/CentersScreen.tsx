import {useMemo, useState} from 'react';
import {type CenterFilter, filterCenters} from '@field/core/centers/directory';
import {byName} from '@field/core/values/order';
import {Button} from '../../../components/Button';
import {Chip, ChipRow} from '../../../components/Chip';
import {useRecords} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin, useWorkspace} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {FilterChip} from '../../../components/FilterChip';
import {List} from '../../../components/List';
import {Page} from '../../../components/Page';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {useIsDesk} from '../../../components/useIsDesk';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {CenterCard} from './CenterCard';
import {CenterTable} from './CenterTable';
import {WEEKDAYS} from './meetingText';
import {useListedCenters} from './useListedCenters';
import {WeekAtAGlance} from './WeekAtAGlance';

export function CentersScreen({navigation}: ScreenProps<'Centers'>) {
  const {t} = useTranslation();
  const [formats, isAdmin, {syncer}] = [useFormats(), useIsAdmin(), useWorkspace()];
  const [listed, officers] = [useListedCenters(), useRecords('officer')];
  const isDesk = useIsDesk();
  const [filter, setFilter] = useState<CenterFilter>({});
  const [showsWeek, setShowsWeek] = useState(false);
  const shown = useMemo(() => filterCenters(listed, filter), [listed, filter]);
  const narrow = (change: CenterFilter) => setFilter({...filter, ...change});

  const toolbar = (
    <>
      <SearchField
        label={t('centers.search')}
        value={filter.query ?? ''}
        onChange={query => narrow({query})}
      />
      <ChipRow>
        <Chip
          role="checkbox"
          aria-checked={showsWeek}
          icon="calendar-week"
          label={t('centers.week.title')}
          selected={showsWeek}
          onPress={() => {
            narrow({weekday: undefined});
            setShowsWeek(!showsWeek);
          }}
        />
        {!showsWeek && (
          <FilterChip
            label={t('centers.weekday')}
            options={WEEKDAYS.map(value => ({value, label: formats.weekday(value)}))}
            value={filter.weekday}
            onChange={weekday => narrow({weekday})}
          />
        )}
        {isAdmin && (
          <FilterChip
            label={t('centers.officer')}
            options={[...officers].sort(byName).map(({id, name}) => ({value: id, label: name}))}
            value={filter.officerId}
            onChange={officerId => narrow({officerId})}
          />
        )}
      </ChipRow>
    </>
  );

  const empty =
    listed.length > 0 ? (
      <EmptyRecords
        icon="magnify"
        title={t('centers.noMatch.title')}
        action={{
          variant: 'outline',
          label: t('centers.noMatch.action'),
          onPress: () => setFilter({}),
        }}
      />
    ) : (
      <EmptyRecords
        icon="home-group"
        title={t('centers.none.title')}
        detail={t(isAdmin ? 'centers.none.admin' : 'centers.none.officer')}
      />
    );

  return (
    <Screen
      wide={!showsWeek}
      title={t('centers.title')}
      scroll={false}
      toolbar={listed.length > 0 && toolbar}
      footer={
        isAdmin && (
          <Button
            tone="success"
            icon="plus"
            label={t('centers.newCenter')}
            onPress={() => navigation.navigate('CenterForm', {})}
          />
        )
      }>
      {showsWeek && shown.length > 0 ? (
        <WeekAtAGlance listed={shown} />
      ) : isDesk && shown.length > 0 ? (
        <Page onRefresh={syncer.syncNow}>
          <CenterTable listed={shown} subject={JSON.stringify(filter)} />
        </Page>
      ) : (
        <List
          items={shown}
          keyOf={({center}) => center.id}
          renderItem={each => <CenterCard listed={each} />}
          empty={empty}
          onRefresh={syncer.syncNow}
        />
      )}
    </Screen>
  );
}

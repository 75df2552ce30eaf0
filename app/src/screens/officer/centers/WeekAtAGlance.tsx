import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {clashesWith} from '@field/core/centers/assignment';
import {type ListedCenter, type MeetingDay, weekFrom} from '@field/core/centers/directory';
import {addDaysTo} from '@field/core/values/dates';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {Page} from '../../../components/Page';
import {IconLine} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {space, TOUCH_TARGET} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {dayText} from './meetingText';

/** Seven days from today, which can be paged forward for centers that meet less often. */
export function WeekAtAGlance({listed}: {listed: readonly ListedCenter[]}) {
  const {t} = useTranslation();
  const [formats, today] = [useFormats(), useToday()];
  const [weeksAhead, setWeeksAhead] = useState(0);
  const start = addDaysTo(today, 7 * weeksAhead);
  const days = useBook(book => weekFrom(book, listed, start), [listed, start]);
  const range = {from: formats.shortDate(start), to: formats.shortDate(addDaysTo(start, 6))};
  return (
    <Page>
      <Card divided>
        <Row spread>
          <IconButton
            icon="chevron-left"
            label={t('centers.week.earlier')}
            disabled={weeksAhead === 0}
            onPress={() => setWeeksAhead(weeksAhead - 1)}
          />
          <Text variant="strong">{t('centers.week.range', range)}</Text>
          <IconButton
            icon="chevron-right"
            label={t('centers.week.later')}
            onPress={() => setWeeksAhead(weeksAhead + 1)}
          />
        </Row>
        {days.map(day => (
          <Day key={day.date} {...day} />
        ))}
      </Card>
    </Page>
  );
}

function Day({date, meetings}: MeetingDay) {
  const {t} = useTranslation();
  const [formats, today] = [useFormats(), useToday()];
  // Large text leaves no room for the day beside its meetings.
  const isStacked = useIsLargeText();
  return (
    <Column gap="none" style={!isStacked && styles.day}>
      <Row style={isStacked ? styles.dateAbove : styles.date}>
        <Text
          variant="label"
          role="heading"
          aria-level={2}
          tone={date === today ? 'success' : 'neutral'}>
          {dayText(date, today, formats)}
        </Text>
      </Row>
      <Column grow={!isStacked} gap="none" style={styles.meetings}>
        {meetings.map(meeting => (
          <Meeting key={meeting.center.id} {...meeting} />
        ))}
        {meetings.length === 0 && <Text variant="detail">{t('centers.week.free')}</Text>}
      </Column>
    </Column>
  );
}

function Meeting({center}: ListedCenter) {
  const {t} = useTranslation();
  const stack = useStack();
  const clashes = useBook(book => clashesWith(book, center).length > 0, [center]);
  return (
    <Touchable onPress={() => stack.navigate('Center', {centerId: center.id})}>
      <Row gap="sm">
        <Text variant="strong" tone="primary" style={styles.time}>
          {center.meetingTime}
        </Text>
        <Column grow gap="none">
          <Text>{center.name}</Text>
          {clashes && <IconLine icon="alert" tone="warning" text={t('centers.clash.title')} />}
        </Column>
        <Icon name="chevron-right" size={20} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {flexDirection: 'row', alignItems: 'flex-start'},
  date: {width: 96, minHeight: TOUCH_TARGET},
  dateAbove: {paddingTop: space.md},
  meetings: {justifyContent: 'center', minHeight: TOUCH_TARGET},
  time: {flexShrink: 0},
});

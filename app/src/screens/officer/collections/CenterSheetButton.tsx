import {meetingOn} from '@field/core/centers/calendar';
import {sheetOn} from '@field/core/collections/pastMeetings';
import {Button} from '../../../components/Button';
import {useRecord, useStoreValue} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

/** On other days there is no button: `CenterMeetings` leads to earlier sheets. */
export function CenterSheetButton({centerId}: {centerId: string}) {
  const {t} = useTranslation();
  const [today, stack] = [useToday(), useStack()];
  const center = useRecord('center', centerId);
  const isSubmitted = useStoreValue(({book}) => Boolean(sheetOn(book, centerId, today)));
  const meetsToday = useStoreValue(({book}) => Boolean(center && meetingOn(book, center, today)));
  if (!isSubmitted && !meetsToday) return null;
  return (
    <Button
      variant={isSubmitted ? 'outline' : 'filled'}
      label={t(isSubmitted ? 'collections.viewToday' : 'collections.openToday')}
      onPress={() => stack.navigate('Sheet', {centerId, date: today})}
    />
  );
}

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useSession, useSessionState} from '../../../components/context/session';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {tones} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';

/** Asks only when the two times that the phone's clock may mean fall on different days. */
export function ClockQuestion() {
  const {t} = useTranslation();
  const [session, formats, today] = [useSession(), useFormats(), useToday()];
  const {otherTimeMs} = useSessionState();
  if (otherTimeMs === undefined) return null;
  const times = {shown: session.now(), other: session.now() + otherTimeMs};
  if (formats.day(times.other) === today) return null;
  return (
    <Card role="status" style={{backgroundColor: tones.warning.tint}}>
      <Column gap="sm">
        <Text variant="strong">{t('home.whichDay.title')}</Text>
        <Text variant="detail">{t('home.whichDay.detail')}</Text>
        {(['shown', 'other'] as const).map(choice => (
          <Button
            key={choice}
            variant="outline"
            label={t('home.whichDay.choice', {
              date: formats.shortDate(formats.day(times[choice])),
              time: formats.time(times[choice]),
            })}
            onPress={() => session.chooseTime(choice)}
          />
        ))}
      </Column>
    </Card>
  );
}

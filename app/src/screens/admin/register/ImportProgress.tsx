import type {RegisterSize} from '@field/core/register/wire';
import {useEffect, useState} from 'react';
import {Card} from '../../../components/Card';
import {useWorkspace} from '../../../components/context/workspace';
import {ProgressBar} from '../../../components/progress';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

const POLL_MS = 1000;

/** Follows the branch's size as it rises from `before` by `total`. */
export function ImportProgress({before, total}: {before: number; total: number}) {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const [done, setDone] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => {
      api.get<RegisterSize>('/register/size').then(
        ({records}) => setDone(Math.min(total, records - before)),
        // The import's own request reports a lost connection.
        () => {},
      );
    }, POLL_MS);
    return () => clearInterval(timer);
  }, [api, before, total]);

  return (
    <Card>
      <Text variant="heading">{t('register.writing.title')}</Text>
      <ProgressBar share={done / total} label={t('register.writing.title')} />
      <Text>
        {done > 0 ? t('register.writing.count', {done, total}) : t('register.writing.checking')}
      </Text>
      <Text variant="detail">{t('register.writing.detail')}</Text>
    </Card>
  );
}

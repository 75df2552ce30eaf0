import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {errorText} from '../../locales/errorText';
import {useTranslation} from '../../locales/useTranslation';
import {useCorrectedTime} from '../context/storeHooks';
import {useFormats, useToday} from '../context/workspace';
import {EmptyState} from '../EmptyState';
import {Notice} from '../Notice';
import {Loading} from '../progress';
import {whenText} from '../records/whenText';

type Read<Reply> = Pick<UseQueryResult<Reply>, 'data' | 'error'> & {
  dataUpdatedAt?: number;
  refetch(): Promise<unknown>;
};

/** Stands in for an answer that is on its way, or has failed. */
export function Unread({read: {error, refetch}}: {read: Read<unknown>}) {
  const {t} = useTranslation();
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('link.notLoaded')}
      detail={errorText(error)}
      action={{label: t('common.retry'), onPress: () => refetch()}}
    />
  );
}

function OutOfDate({read: {dataUpdatedAt = 0, refetch}}: {read: Read<unknown>}) {
  const {t} = useTranslation();
  const when = whenText(useCorrectedTime(dataUpdatedAt), useToday(), useFormats());
  return (
    <Notice
      icon="cloud-off-outline"
      title={t('link.lastLoaded')}
      detail={dataUpdatedAt ? t('link.loadedAt', {when}) : undefined}
      action={{label: t('common.retry'), onPress: () => refetch()}}
    />
  );
}

type Props<Reply> = {read: Read<Reply>; children(reply: Reply): ReactNode};

/** Draws an online read: loading, failed, or its answer, with its age if that may be out of date. */
export function ReadState<Reply>({read, children}: Props<Reply>) {
  if (read.data === undefined) return <Unread read={read} />;
  return (
    <>
      {read.error && <OutOfDate read={read} />}
      {children(read.data)}
    </>
  );
}

import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {errorText} from '../../locales/errorText';
import {useTranslation} from '../../locales/useTranslation';
import {EmptyState} from '../EmptyState';
import {Notice} from '../Notice';
import {Loading} from '../progress';

type Props<Reply> = {
  read: Pick<UseQueryResult<Reply>, 'data' | 'error'> & {refetch(): Promise<unknown>};
  children(reply: Reply): ReactNode;
};

/** Draws an online read: loading, failed, or its answer, with a note if that may be out of date. */
export function ReadState<Reply>({read: {data, error, refetch}, children}: Props<Reply>) {
  const {t} = useTranslation();
  const retry = {label: t('common.retry'), onPress: () => refetch()};
  if (data === undefined) {
    if (!error) return <Loading />;
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('link.notLoaded')}
        detail={errorText(error)}
        action={retry}
      />
    );
  }
  return (
    <>
      {error && <Notice icon="cloud-off-outline" title={t('link.lastLoaded')} action={retry} />}
      {children(data)}
    </>
  );
}

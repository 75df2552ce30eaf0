import type {ImportReport} from '@field/core/register/wire';
import {Card} from '../../../components/Card';
import {useWorkspace} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useIsDesk} from '../../../components/useIsDesk';
import {useTranslation} from '../../../locales/useTranslation';
import {ProblemTable} from './importTables';
import {downloadProblems, type Upload} from './registerApi';

const MOST_SHOWN = 10;

export function ProblemRow({row, column, error}: ImportReport['problems'][number]) {
  const {t} = useTranslation();
  if (!row) return <ListRow icon="alert-circle" iconTone="danger" title={error} />;
  const title = column
    ? t('register.problems.place', {row, column})
    : t('register.problems.row', {row});
  return <ListRow title={title} detail={error} />;
}

export function ImportProblems({report, upload}: {report: ImportReport; upload: Upload}) {
  const {t} = useTranslation();
  const [{api}, isDesk] = [useWorkspace(), useIsDesk()];
  if (report.badRows === 0) return null;
  return (
    <>
      <Notice
        tone="danger"
        title={t('register.problems.title', {count: report.badRows})}
        detail={t('register.problems.detail', {count: report.badRows})}
        action={{
          label: t('register.problems.download'),
          spokenLabel: t('register.problems.downloadSpoken'),
          onPress: () => downloadProblems(api, upload),
        }}
      />
      {isDesk ? (
        <ProblemTable problems={report.problems} />
      ) : (
        <Card divided>
          {report.problems.slice(0, MOST_SHOWN).map((problem, index) => (
            <ProblemRow key={index} {...problem} />
          ))}
        </Card>
      )}
      {!isDesk && report.problems.length > MOST_SHOWN && (
        <Text variant="detail">{t('register.problems.more')}</Text>
      )}
    </>
  );
}

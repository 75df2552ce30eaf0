import {Divider} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/rows';
import type {DrawerEntry} from '../../navigation/feature';
import {useStack} from '../../navigation/useStack';

type Props = {icon: IconName; title: string; route: DrawerEntry['route']};

/** Tells an administrator, on Home, of work that waits for her decision. */
export function WaitingRow({route, ...row}: Props) {
  const stack = useStack();
  return (
    <>
      <Divider />
      <ListRow {...row} iconTone="warning" onPress={() => stack.navigate(route)} />
    </>
  );
}

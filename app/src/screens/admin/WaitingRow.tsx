import {CommonActions} from '@react-navigation/native';
import {Divider} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/rows';
import type {RouteWithoutParams} from '../../navigation/SignedInStack';
import {useStack} from '../../navigation/useStack';

type Props = {icon: IconName; title: string; route: RouteWithoutParams};

/** Tells an administrator, on Home, of work that waits for her decision. */
export function WaitingRow({route, ...row}: Props) {
  const stack = useStack();
  return (
    <>
      <Divider />
      <ListRow
        {...row}
        iconTone="warning"
        onPress={() => stack.dispatch(CommonActions.navigate(route))}
      />
    </>
  );
}

import {usePreventRemove} from '@react-navigation/native';
import {confirmDiscard} from '../../../components/dialog/confirm';
import {useStack} from '../../../navigation/useStack';
import type {StepProps} from './StepForm';

/**
 * The phone's back button steps back; Close leaves, and asks only if the draft cannot be kept. It is
 * a component because the hook redraws its caller.
 */
export function LeaveGuard({wizard: {back, saveState, isFinished, keeper}}: StepProps) {
  const stack = useStack();
  usePreventRemove(!!back || saveState === 'failed', async ({data: {action}}) => {
    if (isFinished.current) return stack.dispatch(action);
    if (back && action.type === 'GO_BACK') return back();
    if ((await keeper.flush()) || (await confirmDiscard())) stack.dispatch(action);
  });
  return null;
}

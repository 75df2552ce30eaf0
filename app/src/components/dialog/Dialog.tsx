import {ConfirmHost} from './ConfirmHost';
import {DialogFrame, type DialogProps} from './DialogFrame';

/** Open for as long as it is rendered. */
export function Dialog(props: DialogProps) {
  return <DialogFrame {...props} above={<ConfirmHost />} />;
}

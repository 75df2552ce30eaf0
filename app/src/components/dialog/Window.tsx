import type {ReactNode} from 'react';
import {Modal} from 'react-native';
import {Lockable} from '../lock/Lockable';
import {screenLock} from '../lock/screenLock';

type Props = {title: string; onClose(): void; transparent?: boolean; children: ReactNode};

/** The app's one `Modal`. Any other would stay readable while the app is locked. */
export const Window = ({title, onClose, transparent, children}: Props) => (
  <Modal
    transparent={transparent}
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={title}
    onRequestClose={() => screenLock.get().cover || onClose()}>
    <Lockable>{children}</Lockable>
  </Modal>
);

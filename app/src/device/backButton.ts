import type {FollowBackButton} from './backButton.types';

/** On a phone, React Navigation and `Modal` follow it by themselves. */
export const followBackButton: FollowBackButton = () => () => {};

import type {NavigationContainerRefWithCurrent, ParamListBase} from '@react-navigation/native';

/** Makes the system's back button go one step back in the app, until its result is called. */
export type FollowBackButton = (
  navigation: NavigationContainerRefWithCurrent<ParamListBase>,
) => () => void;

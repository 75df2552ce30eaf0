/** A phone has no reload, and asks nothing before it closes an app. */
export const useUnloadGuard: (dirty: boolean) => void = () => {};

import {useEffect, useState} from 'react';
import {launch, type RunningApp} from './launch';

export function useRunningApp() {
  const [app, setApp] = useState<RunningApp>();
  useEffect(() => {
    // Thrown while drawing, a failure reaches the error boundary, which offers another try.
    launch().then(setApp, (error: unknown) =>
      setApp(() => {
        throw error;
      }),
    );
  }, []);
  return app;
}

import { useRef, useState } from 'react';

import { getServerErrorCode, type ServerErrorCode } from '../../domain/serverError';
import { useClient, useServices, type AppDependencies } from '../../hooks/useApp';
import { describeServerError } from './describeServerError';

type Flow = (context: Pick<AppDependencies, 'client' | 'services'>) => Promise<void>;

export interface ActionFailure<Name extends string = string> {
  name: Name;
  code: ServerErrorCode;
  message: string;
  retryAction: () => void;
}

export interface ServerAction<Name extends string> {
  /** Names the control that shows progress. */
  runningName: Name | null;
  failure: ActionFailure<Name> | null;
  /** Does nothing while another action is running. */
  runAction: (name: Name, flow: Flow) => void;
  clearFailure: () => void;
}

/** Runs one flow at a time, and keeps its failure for display and for Retry. */
export function useServerAction<Name extends string>(): ServerAction<Name> {
  const client = useClient();
  const services = useServices();
  const [runningName, setRunningName] = useState<Name | null>(null);
  const [failure, setFailure] = useState<ActionFailure<Name> | null>(null);
  // A double tap or autofill can start an action twice before the next render.
  const isRunningRef = useRef(false);

  function runAction(name: Name, flow: Flow): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningName(name);
    setFailure(null);
    void flow({ client, services })
      .catch((error: unknown) => {
        const code = getServerErrorCode(error);
        if (code === 'unknown') services.crashReporter.reportError(error);
        const message = describeServerError(error);
        setFailure({ name, code, message, retryAction: () => runAction(name, flow) });
      })
      .finally(() => {
        isRunningRef.current = false;
        setRunningName(null);
      });
  }

  return { runningName, failure, runAction, clearFailure: () => setFailure(null) };
}

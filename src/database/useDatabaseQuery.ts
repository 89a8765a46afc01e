import type {Database} from '@nozbe/watermelondb';
import {useDatabase} from '@nozbe/watermelondb/react';
import {NavigationContext} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {getCurrentMinute, subscribeToMinutes} from '../minuteClock';

interface ObservedQuery<Result> {
  runQuery: (database: Database) => Promise<Result>;
  parametersKey: string;
  dependsOnClock: boolean;
}

function useObservedQuery<Result>({
  runQuery,
  parametersKey,
  dependsOnClock,
}: ObservedQuery<Result>): Result | undefined {
  const database = useDatabase();
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState<{result?: Result; error?: unknown}>({});
  const latestResultRef = useRef<Result>(undefined);
  const runCurrentQuery = useEffectEvent(() => runQuery(database));

  useEffect(() => {
    let latestRunId = 0;
    let isStale = false;
    let isRunning = false;
    let isClosed = false;

    function storeChangedResult(result: Result): void {
      if (isEqual(latestResultRef.current, result)) return;
      latestResultRef.current = result;
      setState({result});
    }

    /** Changes that arrive during a run share one further run. */
    async function runUntilCurrent(): Promise<void> {
      isRunning = true;
      while (isRunning && !isClosed) {
        const runId = latestRunId;
        try {
          const result = await runCurrentQuery();
          if (runId === latestRunId) storeChangedResult(result);
        } catch (error) {
          if (runId === latestRunId) setState({error});
        }
        isRunning = runId !== latestRunId;
      }
    }

    function refreshResult(): void {
      isStale = latestRunId > 0 && navigation?.isFocused() === false;
      if (isStale) return;
      latestRunId += 1;
      if (!isRunning) runUntilCurrent();
    }

    const subscription = database
      .withChangesForTables(TABLE_NAMES)
      .subscribe(refreshResult);
    const removeFocusListener = navigation?.addListener(
      'focus',
      () => isStale && refreshResult(),
    );
    const removeClockListener = dependsOnClock
      ? subscribeToMinutes(refreshResult)
      : undefined;
    return () => {
      isClosed = true;
      latestRunId += 1;
      subscription.unsubscribe();
      removeFocusListener?.();
      removeClockListener?.();
    };
  }, [database, navigation, parametersKey, dependsOnClock]);

  if (state.error !== undefined) throw state.error;
  return state.result;
}

/**
 * Returns `runQuery(database, ...parameters)`, and runs it again when a record
 * changes or the JSON of `parameters` does. The result is undefined until the
 * first run ends; later runs keep the previous result meanwhile. A screen
 * without focus defers its runs, and a failure goes to the error boundary.
 */
export function useDatabaseQuery<Parameters extends unknown[], Result>(
  runQuery: (database: Database, ...parameters: Parameters) => Promise<Result>,
  ...parameters: Parameters
): Result | undefined {
  return useObservedQuery({
    runQuery: database => runQuery(database, ...parameters),
    parametersKey: JSON.stringify(parameters),
    dependsOnClock: false,
  });
}

/**
 * A `useDatabaseQuery` that supplies the last parameter, `nowMs`. It also runs
 * each minute, and re-renders only if the result has changed.
 */
export function useTimeDependentQuery<Parameters extends unknown[], Result>(
  runQuery: (
    database: Database,
    ...parameters: [...Parameters, nowMs: number]
  ) => Promise<Result>,
  ...parameters: NoInfer<Parameters>
): Result | undefined {
  return useObservedQuery({
    runQuery: database => runQuery(database, ...parameters, getCurrentMinute()),
    parametersKey: JSON.stringify(parameters),
    dependsOnClock: true,
  });
}

import type {Database} from '@nozbe/watermelondb';
import {useDatabase} from '@nozbe/watermelondb/react';
import {NavigationContext} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {TABLE_NAMES} from '@stublight/domain/records/tables';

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
  const database = useDatabase();
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState<{result?: Result; error?: unknown}>({});
  const parametersKey = JSON.stringify(parameters);
  const runCurrentQuery = useEffectEvent(() =>
    runQuery(database, ...parameters),
  );

  useEffect(() => {
    let latestRunId = 0;
    let isStale = false;

    function refreshResult(): void {
      isStale = latestRunId > 0 && navigation?.isFocused() === false;
      if (isStale) return;
      latestRunId += 1;
      const runId = latestRunId;
      runCurrentQuery().then(
        result =>
          runId === latestRunId &&
          setState(previous =>
            isEqual(previous.result, result) ? previous : {result},
          ),
        (error: unknown) => runId === latestRunId && setState({error}),
      );
    }

    const subscription = database
      .withChangesForTables(TABLE_NAMES)
      .subscribe(refreshResult);
    const removeFocusListener = navigation?.addListener(
      'focus',
      () => isStale && refreshResult(),
    );
    return () => {
      latestRunId += 1;
      subscription.unsubscribe();
      removeFocusListener?.();
    };
  }, [database, navigation, parametersKey]);

  if (state.error !== undefined) throw state.error;
  return state.result;
}

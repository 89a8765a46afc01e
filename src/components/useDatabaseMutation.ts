import type {Database} from '@nozbe/watermelondb';
import {useDatabase} from '@nozbe/watermelondb/react';
import {useTranslation} from 'react-i18next';
import {useErrorReporter} from '../errors/ErrorReporterContext';
import {useShowToast} from './feedback/ToastProvider';

type Mutation = (database: Database, nowMs: number) => Promise<unknown>;

/** Returns a function that runs a write and resolves with whether it succeeded. A failure shows a toast. */
export function useDatabaseMutation(): (
  mutation: Mutation,
) => Promise<boolean> {
  const {t} = useTranslation();
  const reportUnexpectedError = useErrorReporter();
  const database = useDatabase();
  const showToast = useShowToast();
  return async mutation => {
    try {
      await mutation(database, Date.now());
      return true;
    } catch (error) {
      reportUnexpectedError(error);
      showToast({message: t('saveFailed')});
      return false;
    }
  };
}

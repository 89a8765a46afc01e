import {useDatabase} from '@nozbe/watermelondb/react';
import {useEffect, useRef, useState} from 'react';
import type {ImportPlan} from '@stublight/domain/csvImport/plan/planImport';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {usePlatform} from '../../platform/PlatformContext';
import {commitImport} from './commitImport';

export interface ImportReport {
  /** Null if every row was skipped, so that nothing was written. */
  importJobId: string | null;
  plan: ImportPlan;
}

export interface CommitProgress {
  preparedCount: number;
  concertCount: number;
}

interface ImportCommit {
  /** Null unless an import is running. */
  progress: CommitProgress | null;
  hasFailed: boolean;
  startImport: (plan: ImportPlan) => Promise<void>;
  cancelImport: () => void;
}

export function useImportCommit(
  fileName: string,
  onImported: (report: ImportReport) => void,
): ImportCommit {
  const database = useDatabase();
  const reportUnexpectedError = useErrorReporter();
  const {haptics} = usePlatform();
  const [progress, setProgress] = useState<CommitProgress | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startImport(plan: ImportPlan): Promise<void> {
    if (plan.concerts.length === 0)
      return onImported({importJobId: null, plan});
    // A double tap must not import twice.
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const onProgress = (preparedCount: number): void =>
      setProgress({preparedCount, concertCount: plan.concerts.length});
    setHasFailed(false);
    onProgress(0);
    try {
      const importJobId = await commitImport(database, plan, {
        fileName,
        nowMs: Date.now(),
        signal: controllerRef.current.signal,
        onProgress,
      });
      if (importJobId === null) return;
      haptics.playSuccess();
      onImported({importJobId, plan});
    } catch (error) {
      reportUnexpectedError(error);
      setHasFailed(true);
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return {
    progress,
    hasFailed,
    startImport,
    cancelImport: () => controllerRef.current?.abort(),
  };
}

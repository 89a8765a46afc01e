import {useState} from 'react';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {Tone} from '../../theme/colors';

export interface TaskOutcome {
  tone: Tone;
  message: string;
}

export interface FileTask {
  isRunning: boolean;
  outcomes: TaskOutcome[];
  startTask: () => Promise<void>;
}

/** Tracks one export or restore. A failure becomes an error outcome. */
export function useFileTask(
  runTask: () => Promise<TaskOutcome[] | void>,
): FileTask {
  const [isRunning, setIsRunning] = useState(false);
  const reportUnexpectedError = useErrorReporter();
  const [outcomes, setOutcomes] = useState<TaskOutcome[]>([]);

  async function startTask(): Promise<void> {
    setIsRunning(true);
    setOutcomes([]);
    try {
      setOutcomes((await runTask()) ?? []);
    } catch (error) {
      reportUnexpectedError(error);
      setOutcomes([
        {tone: 'error', message: getErrorMessage(error, 'diaryExport')},
      ]);
    } finally {
      setIsRunning(false);
    }
  }

  return {isRunning, outcomes, startTask};
}

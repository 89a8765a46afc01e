import {noop} from 'es-toolkit';
import {createContext, useContext} from 'react';
import type {ErrorReporter} from './createErrorReporter';

export const ErrorReporterContext = createContext<ErrorReporter>(noop);

export function useErrorReporter(): ErrorReporter {
  return useContext(ErrorReporterContext);
}

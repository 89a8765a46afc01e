import {readFile} from 'node:fs/promises';
import {CsvImportError} from '@stublight/domain/csvImport/CsvImportError';
import {readLogFile} from '@stublight/domain/csvImport/formats/readLogFile';
import {planSuggestedImport} from '../../dev/import/planSuggestedImport';
import {describeImportPlan} from './describeImportPlan';
import type {InspectOptions} from './InspectOptions';

/** Prints what a premium account with an empty diary would import under the suggested mapping. */
export async function inspectCsv(
  filePath: string,
  {today}: InspectOptions,
): Promise<void> {
  try {
    const sheets = await readLogFile(await readFile(filePath));
    const plan = planSuggestedImport(sheets, {today});
    console.log(JSON.stringify(describeImportPlan(plan), null, 2));
  } catch (error) {
    if (!(error instanceof CsvImportError)) throw error;
    console.log(JSON.stringify({error: error.code, message: error.message}));
    process.exitCode = 1;
  }
}

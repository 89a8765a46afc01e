import type {ConcertInput} from '@stublight/domain/concerts/concertInput';
import {
  listSkippedRows,
  type ImportPlan,
} from '@stublight/domain/csvImport/plan/planImport';

function describeConcert({
  date,
  startTime,
  lineup,
  venue,
  ...details
}: ConcertInput): object {
  const {name: venueName, ...location} = venue;
  return {
    date,
    time: startTime,
    artists: lineup.map(entry => entry.artist.name),
    unseenArtists: lineup
      .filter(entry => !entry.wasSeen)
      .map(entry => entry.artist.name),
    venue: venueName,
    ...location,
    ...details,
  };
}

export function describeImportPlan(
  plan: ImportPlan,
): Record<'concerts' | 'skippedRows' | 'warnings', object[]> {
  return {
    concerts: plan.concerts.map(describeConcert),
    skippedRows: listSkippedRows(plan),
    warnings: plan.rowResults.flatMap(({row, warnings}) =>
      warnings.map(warning => ({rowNumber: row.rowNumber, ...warning})),
    ),
  };
}

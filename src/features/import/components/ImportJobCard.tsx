import {groupBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportJob} from '@stublight/domain/records/recordTypes';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {Sheet} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useFormatters} from '../../../i18n/useFormatters';
import {formatRowNumbers} from '../formatRowNumbers';
import {UndoImportSheet} from './UndoImportSheet';

function SkippedRowsByReason({
  errors,
}: Pick<ImportJob, 'errors'>): ReactElement {
  const {t} = useTranslation('csvImport');
  return (
    <ListCard>
      {Object.entries(groupBy(errors, error => error.reason)).map(
        ([reason, rows]) => (
          <ListRow
            key={reason}
            title={t(`reasons.${reason}`, {defaultValue: t('reasons.other')})}
            subtitle={t('history.rowNumbers', {
              count: rows.length,
              rowNumbers: formatRowNumbers(rows.map(row => row.rowNumber)),
            })}
          />
        ),
      )}
    </ListCard>
  );
}

export function ImportJobCard({job}: {job: ImportJob}): ReactElement {
  const {t} = useTranslation('csvImport');
  const {formatDate} = useFormatters();
  const [skippedSheet, openSkippedSheet] = useSheet();
  const [undoSheet, openUndoSheet] = useSheet();
  return (
    <>
      <ListCard>
        <ListRow
          icon="file-table-outline"
          title={job.fileName}
          subtitle={t('history.summary', {
            date: formatDate(getDeviceLocalDate(job.createdAt), 'medium'),
            count: job.rowsImported,
            skippedCount: job.rowsSkipped,
          })}
        />
        <View style={styles.actions}>
          {job.errors.length > 0 && (
            <Button
              isCompact
              variant="tinted"
              label={t('report.skippedRows')}
              onPress={openSkippedSheet}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            icon="undo-variant"
            label={t('undo.action')}
            onPress={openUndoSheet}
          />
        </View>
      </ListCard>
      <Sheet
        {...skippedSheet}
        title={t('report.skippedRows')}
        subtitle={job.fileName}>
        <SkippedRowsByReason errors={job.errors} />
      </Sheet>
      <UndoImportSheet {...undoSheet} importJobId={job.id} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingVertical: 10,
  },
});

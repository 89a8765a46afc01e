import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {Button} from '../../../components/primitives/Button';
import {useAppDispatch} from '../../../store/hooks';
import {exportArchive} from '../exportArchive';
import {useFileTask} from '../useFileTask';
import {TaskCard} from './TaskCard';

export function ArchiveCard(): ReactElement {
  const {t} = useTranslation(['diaryExport', 'common']);
  const dispatch = useAppDispatch();
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const task = useFileTask(async () => {
    controllerRef.current = new AbortController();
    setFraction(0);
    const result = await dispatch(
      exportArchive({
        nowMs: Date.now(),
        signal: controllerRef.current.signal,
        onProgress: setFraction,
      }),
    );
    if (!result?.missingFileCount) return [];
    return [
      {
        tone: 'warning',
        message: t('archive.missingFiles', {count: result.missingFileCount}),
      },
    ];
  });

  return (
    <TaskCard name="archive" icon="archive-outline" task={task}>
      {task.isRunning && (
        <>
          <ProgressBar label={t('archive.progress')} fraction={fraction} />
          <Button
            isCompact
            variant="text"
            label={t('common:cancel')}
            onPress={() => controllerRef.current?.abort()}
          />
        </>
      )}
    </TaskCard>
  );
}

import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import type {PlaylistSource} from './SourceChips';

const COLLAPSED_NAME_COUNT = 4;

interface MissingSongsNoticeProps {
  source: PlaylistSource;
  names: string[];
}

export function MissingSongsNotice({
  source,
  names,
}: MissingSongsNoticeProps): ReactElement | null {
  const {t} = useTranslation('playlists');
  const [isExpanded, setIsExpanded] = useState(false);
  if (names.length === 0) return null;

  const isCollapsed = !isExpanded && names.length > COLLAPSED_NAME_COUNT;
  const visibleNames = isCollapsed
    ? [...names.slice(0, COLLAPSED_NAME_COUNT), '…']
    : names;
  return (
    <Notice
      tone="warning"
      icon="music-note-off-outline"
      message={t(`missing.${source}`, {
        count: names.length,
        names: visibleNames.join(', '),
      })}
      action={
        isCollapsed
          ? {label: t('missing.showAll'), onPress: () => setIsExpanded(true)}
          : undefined
      }
    />
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Icon} from '../../../components/primitives/Icon';
import {IconButton} from '../../../components/primitives/IconButton';
import {IconTile} from '../../../components/primitives/IconTile';
import {useFormatters} from '../../../i18n/useFormatters';
import type {Decision, ReviewedTicket} from '../useTicketReview';
import {TicketPreview} from './TicketPreview';

export interface ReviewedTicketProps {
  ticket: ReviewedTicket;
  /** Undefined restores the app's own choice. */
  onDecide: (decision: Decision | undefined) => void;
  onPickConcert: () => void;
}

/** A ticket that needs nothing from the user. */
export function TicketRow({
  ticket: {file, group, concert, draft},
  onDecide,
}: ReviewedTicketProps): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'batch'});
  const {formatConcertDate} = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const title = concert
    ? getConcertTitle(concert)
    : (draft.values.lineup?.[0]?.artist.name ?? t('unread'));
  return (
    <Card style={styles.card}>
      {file.format === 'image' ? (
        <View style={isNarrow ? styles.narrowPreview : styles.preview}>
          <TicketPreview file={file} />
        </View>
      ) : (
        <IconTile icon="ticket-confirmation-outline" tone="neutral" size={56} />
      )}
      <View style={styles.text}>
        <AppText
          variant="cardTitle"
          color={concert ? 'text' : 'textSubtle'}
          numberOfLines={2}>
          {title}
        </AppText>
        {concert && (
          <>
            <AppText variant="caption" color="textSubtle" numberOfLines={1}>
              {concert.venue.name}
            </AppText>
            <AppText variant="caption" color="textSubtle">
              {formatConcertDate(concert)}
            </AppText>
          </>
        )}
      </View>
      {group === 'matched' && (
        <IconButton
          role="checkbox"
          aria-checked
          variant="plain"
          icon="check-circle"
          color="success"
          label={t('attachTo', {title})}
          onPress={() => onDecide({group: 'undecided', concert})}
        />
      )}
      {group === 'skipped' && (
        <IconButton
          variant="plain"
          icon="undo"
          label={t('restore', {title})}
          onPress={() => onDecide(undefined)}
        />
      )}
      {(group === 'saved' || group === 'queued') && (
        <View style={styles.status}>
          <Icon
            name={group === 'saved' ? 'paperclip' : 'clock-outline'}
            color={group === 'saved' ? 'accentText' : 'textSubtle'}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 4,
  },
  preview: {width: 112, height: 64},
  narrowPreview: {width: 64, height: 44},
  text: {flex: 1, gap: 2},
  status: {padding: 12},
});

import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {parsePartialDate} from '@stublight/domain/concerts/concertSchedule';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Card} from '../../../components/primitives/Card';
import {IconButton} from '../../../components/primitives/IconButton';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useFormatters} from '../../../i18n/useFormatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import type {ReviewedTicket} from '../useTicketReview';
import {TicketPreview} from './TicketPreview';
import type {ReviewedTicketProps} from './TicketRow';

function useTicketText({
  status,
  error,
  concert,
  draft,
}: ReviewedTicket): [title: string, subtitle: string] {
  const {t} = useTranslation('extraction', {keyPrefix: 'batch'});
  const {formatConcertDate} = useFormatters();
  if (concert)
    return [
      t('suggestion', {title: getConcertTitle(concert)}),
      `${concert.venue.name} · ${formatConcertDate(concert)}`,
    ];
  if (status === 'failed')
    return [t('unreadable'), getErrorMessage(error, 'extraction')];
  if (status === 'blocked') return [t('unread'), t('unreadHint')];
  const {lineup, venue, date} = draft.values;
  const dateText = date && formatConcertDate(parsePartialDate(date));
  const isDateUncertain = dateText && draft.uncertainFields?.includes('date');
  const details = compact([
    venue?.name,
    isDateUncertain ? t('uncertainDate', {date: dateText}) : dateText,
  ]).join(' · ');
  return [
    lineup?.[0]?.artist.name ?? t('unknownArtist'),
    compact([details, t('notInDiary')]).join('\n'),
  ];
}

export function UndecidedTicketCard({
  ticket,
  onDecide,
  onPickConcert,
}: ReviewedTicketProps): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'batch'});
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [title, subtitle] = useTicketText(ticket);
  const {file, concert, draft} = ticket;
  const buttonProps = {isCompact: true, style: styles.action};
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSubtle">
            {subtitle}
          </AppText>
        </View>
        <IconButton
          variant="plain"
          icon="close"
          color="textSubtle"
          label={t('skip')}
          onPress={() => onDecide({group: 'skipped'})}
        />
      </View>
      <View style={styles.preview}>
        <TicketPreview file={file} />
      </View>
      {concert ? (
        <View style={styles.actions}>
          <Button
            {...buttonProps}
            variant="secondary"
            label={t('reject')}
            onPress={() => onDecide({group: 'undecided'})}
          />
          <Button
            {...buttonProps}
            variant="tinted"
            icon="check"
            label={t('accept')}
            onPress={() => onDecide({group: 'matched', concert})}
          />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button
            {...buttonProps}
            variant="secondary"
            label={t('pickConcert')}
            onPress={onPickConcert}
          />
          <Button
            {...buttonProps}
            variant="tinted"
            icon="plus"
            label={t('add')}
            onPress={() =>
              navigation.push('AddConcert', {
                draft: {...draft, returnRoute: 'ScanBatch'},
              })
            }
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 10, padding: 12, borderColor: colors.emphasisOutline},
  header: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1, gap: 2},
  preview: {height: 164},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1},
}));

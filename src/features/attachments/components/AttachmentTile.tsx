import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {isImage} from '@stublight/domain/attachments/fileFormats';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {AppText} from '../../../components/primitives/AppText';
import {Icon, type IconName} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {KIND_ICONS, UPLOAD_STATE_ICONS} from '../attachmentIcons';
import {AttachmentImage} from '../AttachmentImage';

const MAX_TILE_FONT_SCALE = 1.3;

interface AttachmentTileProps {
  attachment: Attachment;
  isCover: boolean;
  /** Replaces the rounded square. */
  style?: StyleProp<ViewStyle>;
}

export function AttachmentTile({
  attachment,
  isCover,
  style,
}: AttachmentTileProps): ReactElement {
  const {t} = useTranslation('attachments');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {id: attachmentId, concertId, kind, fileName, uploadState} = attachment;
  const label = compact([
    t(`kinds.${kind}`),
    fileName,
    isCover && t('cover'),
    t(`uploadStates.${uploadState}`),
  ]).join(', ');
  const badgeIcons = compact<IconName | false>([
    kind === 'ticket' && isImage(attachment) && KIND_ICONS.ticket,
    isCover && 'star',
    uploadState !== 'uploaded' && UPLOAD_STATE_ICONS[uploadState],
  ]);

  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        navigation.navigate('AttachmentViewer', {concertId, attachmentId})
      }
      style={[styles.tile, style ?? styles.square]}>
      <Icon name={KIND_ICONS[kind]} size={28} color="accentText" />
      {isImage(attachment) ? (
        <AttachmentImage attachment={attachment} />
      ) : (
        <AppText
          variant="caption"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          style={styles.fileName}>
          {fileName}
        </AppText>
      )}
      <View style={styles.badges}>
        {badgeIcons.map(icon => (
          <View key={icon} style={styles.badge}>
            <Icon name={icon} size={14} color="artworkLight" />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

interface OverflowTileProps {
  /** The first hidden attachment, which shows behind the count. */
  attachment: Attachment;
  style?: StyleProp<ViewStyle>;
  hiddenCount: number;
  totalCount: number;
}

export function OverflowTile({
  attachment,
  style,
  hiddenCount,
  totalCount,
}: OverflowTileProps): ReactElement {
  const {t} = useTranslation('attachments');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('seeAll', {count: totalCount})}
      onPress={() =>
        navigation.navigate('Attachments', {concertId: attachment.concertId})
      }
      style={[styles.tile, style ?? styles.square]}>
      {isImage(attachment) && <AttachmentImage attachment={attachment} />}
      <View style={styles.dimmer} />
      <AppText variant="subheading" color="artworkLight">
        {t('moreCount', {count: hiddenCount})}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  square: {
    aspectRatio: 1,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  dimmer: {position: 'absolute', inset: 0, backgroundColor: colors.overlay},
  fileName: {alignSelf: 'stretch', paddingHorizontal: 8},
  badges: {
    position: 'absolute',
    top: 6,
    right: 6,
    flexDirection: 'row',
    gap: 3,
  },
  badge: {
    padding: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.overlay,
  },
}));

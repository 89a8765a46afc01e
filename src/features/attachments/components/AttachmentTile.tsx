import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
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
}

export function AttachmentTile({
  attachment,
  isCover,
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
      style={styles.tile}>
      <Icon name={KIND_ICONS[kind]} size={28} color="accentText" />
      {isImage(attachment) ? (
        <AttachmentImage attachment={attachment} variant="thumbnail" />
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
  concertId: string;
  hiddenCount: number;
  totalCount: number;
}

export function OverflowTile({
  concertId,
  hiddenCount,
  totalCount,
}: OverflowTileProps): ReactElement {
  const {t} = useTranslation('attachments');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('seeAll', {count: totalCount})}
      onPress={() => navigation.navigate('Attachments', {concertId})}
      style={styles.tile}>
      <AppText variant="subheading" color="accentText">
        {t('moreCount', {count: hiddenCount})}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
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

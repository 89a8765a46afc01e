import type {ReactElement} from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ColorProp,
} from 'react-native-android-widget';
import {formatArtworkSvg} from '@stublight/domain/artwork/formatArtworkSvg';
import {PALETTES, type ColorName} from '../../../theme/colors';
import {RADII} from '../../../theme/metrics';
import {TYPOGRAPHY, type TextVariant} from '../../../theme/typography';
import type {WidgetContent} from '../buildWidgetContent';

/** Below this height the widget has no label and a one-line title. */
const MIN_TALL_HEIGHT = 180;
const ARTWORK_SIZE = {width: 48, height: 48};

interface WidgetTextProps {
  text: string;
  variant: TextVariant;
  color: ColorProp;
  maxLines?: number;
}

interface NextConcertWidgetProps {
  content: WidgetContent;
  height: number;
  colorScheme: keyof typeof PALETTES;
}

function WidgetText({
  text,
  variant,
  color,
  maxLines = 1,
}: WidgetTextProps): ReactElement {
  const {fontFamily, fontSize} = TYPOGRAPHY[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{fontFamily, fontSize, color}}
    />
  );
}

/** A ticket with the concert above its perforation and the countdown below. Widgets cannot use hooks. */
export function NextConcertWidget({
  content,
  height,
  colorScheme,
}: NextConcertWidgetProps): ReactElement {
  const {url, label, title, details, countdown, artwork} = content;
  const colors = PALETTES[colorScheme].standard as Record<ColorName, ColorProp>;
  const isTall = height >= MIN_TALL_HEIGHT;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{uri: url}}
      accessibilityLabel={[label, title, ...details, countdown].join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: 16,
        paddingVertical: isTall ? 14 : 8,
        borderRadius: RADII.ticket,
        backgroundColor: colors.card,
      }}>
      {isTall && (
        <WidgetText
          text={label.toUpperCase()}
          variant="overline"
          color={colors.accentText}
        />
      )}
      <FlexWidget
        style={{
          flex: 1,
          width: 'match_parent',
          flexDirection: 'row',
          alignItems: 'center',
        }}>
        {artwork && (
          <FlexWidget
            style={{
              marginRight: 10,
              borderRadius: RADII.thumbnail,
              overflow: 'hidden',
            }}>
            <SvgWidget
              svg={formatArtworkSvg(artwork, ARTWORK_SIZE)}
              style={ARTWORK_SIZE}
            />
          </FlexWidget>
        )}
        <FlexWidget style={{flex: 1}}>
          <WidgetText
            text={title}
            variant={isTall ? 'subheading' : 'cardTitle'}
            color={colors.text}
            maxLines={isTall ? 2 : 1}
          />
          {details.map(detail => (
            <WidgetText
              key={detail}
              text={detail}
              variant="caption"
              color={colors.textSubtle}
            />
          ))}
        </FlexWidget>
      </FlexWidget>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 2,
          marginBottom: isTall ? 10 : 4,
          borderWidth: 1,
          borderStyle: 'dashed',
          borderColor: colors.outline,
        }}
      />
      <WidgetText text={countdown} variant="mono" color={colors.emphasis} />
    </FlexWidget>
  );
}

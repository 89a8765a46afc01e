import {monthsInYear} from 'date-fns/constants';
import {compact, range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Path, Svg, Text as SvgText} from 'react-native-svg';
import type {MonthCount} from '@stublight/domain/stats/countByMonth';
import {getMonthReferenceDate} from '../../../i18n/referenceDates';
import {useFormatters} from '../../../i18n/useFormatters';
import {useTheme} from '../../../theme/ThemeContext';
import {FONTS} from '../../../theme/typography';
import {findBusiestMonth} from '../periodCounts';

const ROW_HEIGHT = 10;
const LABEL_WIDTH = 30;
const YEAR_LABEL_SPACING = 56;
const LABELLED_MONTHS = [1, 4, 7, 10];
/** A cell is a smaller rectangle with a stroke of this width, which rounds its corners. */
const STROKE_WIDTH = 3;

export const MONTH_GRID_HEIGHT = monthsInYear * ROW_HEIGHT + 20;
export const LEVEL_OPACITIES = [0.35, 0.55, 0.78, 1];

interface MonthGridProps {
  years: number[];
  monthCounts: MonthCount[];
  width: number;
}

/** A column for each year and a row for each month. The busiest month is gold. */
export function MonthGrid({
  years,
  monthCounts,
  width,
}: MonthGridProps): ReactElement {
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const busiestMonth = findBusiestMonth(monthCounts);
  const maxCount = Math.max(
    ...monthCounts.map(count =>
      count.month === null ? 0 : count.concertCount,
    ),
  );
  const columnWidth = (width - LABEL_WIDTH) / years.length;
  const inset = STROKE_WIDTH / 2 + Math.min(1, columnWidth / 12);
  const yearStep = Math.ceil(YEAR_LABEL_SPACING / columnWidth);
  const getColumnX = (year: number): number =>
    LABEL_WIDTH + years.indexOf(year) * columnWidth;

  function buildCellPath({
    year,
    month,
  }: Omit<MonthCount, 'concertCount'>): string {
    if (month === null) return '';
    const cellWidth = Math.max(0.1, columnWidth - 2 * inset);
    const y = (month - 1) * ROW_HEIGHT + inset;
    return `M${getColumnX(year) + inset} ${y}h${cellWidth}v${ROW_HEIGHT - 2 * inset}h${-cellWidth}Z`;
  }

  const layers = [
    {
      color: colors.cardElevated,
      opacity: 1,
      cells: years.flatMap(year =>
        range(1, monthsInYear + 1).map(month => ({year, month})),
      ),
    },
    ...LEVEL_OPACITIES.map((opacity, index) => ({
      color: colors.accent,
      opacity,
      cells: monthCounts.filter(
        ({concertCount}) =>
          Math.ceil((concertCount / maxCount) * LEVEL_OPACITIES.length) ===
          index + 1,
      ),
    })),
    {color: colors.emphasisFill, opacity: 1, cells: compact([busiestMonth])},
  ];
  const labelProps = {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    fill: colors.textSubtle,
  };

  return (
    <Svg width={width} height={MONTH_GRID_HEIGHT}>
      {layers.map(({color, opacity, cells}, index) => (
        <Path
          key={index}
          d={cells.map(buildCellPath).join('')}
          fill={color}
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
          opacity={opacity}
        />
      ))}
      {LABELLED_MONTHS.map(month => (
        <SvgText key={month} {...labelProps} y={month * ROW_HEIGHT - 1}>
          {formatDate(getMonthReferenceDate(month), 'shortMonth')}
        </SvgText>
      ))}
      {years
        .filter((_year, index) => (years.length - 1 - index) % yearStep === 0)
        .map(year => (
          <SvgText
            key={year}
            {...labelProps}
            fontFamily={FONTS.mono}
            textAnchor="middle"
            x={Math.min(
              getColumnX(year) + columnWidth / 2,
              width - LABEL_WIDTH / 2,
            )}
            y={MONTH_GRID_HEIGHT - 4}>
            {year}
          </SvgText>
        ))}
    </Svg>
  );
}

import {renderPrintedImage} from '../../dev/renderPrintedImage';

/** A photo of a ticket for Wolf Alice at O2 Academy Leeds on 18 February 2022. */
export function buildTicketImage() {
  return renderPrintedImage(
    [
      '1 SJM CONCERTS PRESENTS',
      '6 WOLF ALICE',
      '2 O2 Academy Leeds',
      '2 Fri 18 Feb 2022 Doors 7:00pm',
      '1 STALLS STANDING~£28.50',
    ].join('\\'),
  );
}

import { createRequiredContext } from '@/lib/required-context';

/** The card's size in design units. 4:5 is the tallest shape that photo feeds show uncropped. */
export const CARD_SIZE = { width: 360, height: 450 };

/** Points per design unit. Every length on the card is multiplied by it. */
export const [CardScaleContext, useCardScale] = createRequiredContext<number>('CardArtwork');

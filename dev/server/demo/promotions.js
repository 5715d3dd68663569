import { PROMOTION_LIMITS, promotionSchema } from '@pinfolk/common/schemas/promotions';
import { findActivePromotion, savePromotion } from '@pinfolk/server/promotions/promotions';
import { uploadDrawing } from './pictures.js';
import { drawShopfront } from './shopfronts.js';

/** The first belongs to the promoter login. `offsetKm` is the distance east and north of the town centre. */
const BUSINESSES = [
  {
    name: 'Early Crumb Bakery',
    category: 'food',
    text: 'Sourdough and cardamom buns from seven. Whatever is left at three is half price.',
    link: 'earlycrumb.example',
    awningColour: '#E2622B',
    offsetKm: [-0.72, -0.12],
  },
  {
    name: 'Slow Pour Coffee',
    category: 'drinks',
    text: 'A socket at every table, and nobody minds how long you stay. Refills are free before ten.',
    link: 'slowpour.example',
    awningColour: '#1593A5',
    offsetKm: [0.12, 0.78],
  },
  {
    name: 'Spoke and Spanner',
    category: 'services',
    text: 'Punctures fixed while you wait. Leave your bike on the way to work and ride it home tuned.',
    offsetKm: [0.28, -0.82],
  },
  {
    name: 'Boulder Works',
    category: 'fitness',
    text: 'Your first climb is free, shoes included. Beginners’ hour is every Tuesday at six.',
    link: 'boulderworks.example',
    offsetKm: [-1.3, -0.3],
  },
  {
    name: 'B-Side Records',
    category: 'shopping',
    text: 'Twelve thousand second-hand records, and two turntables to try them on. New crates on Fridays.',
    awningColour: '#9B51E0',
    offsetKm: [-1.9, 1.5],
  },
  {
    name: 'Tertulia Language Club',
    category: 'learning',
    text: 'Spanish, Polish and Japanese in groups of six. Sit in on a class before you sign up.',
    link: 'tertulia.example',
    offsetKm: [-0.3, 2.3],
  },
  {
    name: 'Kiln and Wheel',
    category: 'arts',
    text: 'Throw a bowl on Saturday and collect it, glazed, a week later. Aprons provided.',
    offsetKm: [-2.6, -2.7],
  },
];

/**
 * Gives each owner their promotion, unless they have an active one or are suspended.
 * @type {import('./index.js').Seeder}
 */
export async function seedPromotions(ctx, town) {
  const ownerIds = [town.logins.promoter, ...town.residents];

  for (const [index, { offsetKm, awningColour, ...fields }] of BUSINESSES.entries()) {
    const ownerId = ownerIds[index];
    const { suspendedAt } = await ctx.models.Member.findByPk(ownerId);
    if (suspendedAt || (await findActivePromotion(ctx, { ownerId }))) continue;

    const promotion = promotionSchema.parse({
      ...fields,
      ...town.at(...offsetKm),
      placeName: fields.name,
      imageId: awningColour && (await uploadDrawing(ctx, ownerId, drawShopfront(awningColour))),
      days: PROMOTION_LIMITS.days,
    });
    await savePromotion(ctx, ownerId, promotion);
  }
}

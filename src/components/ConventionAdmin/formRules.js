import moment from 'moment';
import { z } from 'zod';
import { zTicketTypeInput } from '../../api/schemas.gen';
import { formatMoney } from '../../utils/convention';
import { translate } from '../../utils/translation';

// A comma is the decimal key on the keypads of many regions.
const PRICE_PATTERN = /^\$?(\d+)(?:[.,](\d{1,2}))?$/;

export function requireEndAfterStart(schema) {
  return schema.refine(
    ({ startsAt, endsAt }) => moment(endsAt).isAfter(startsAt),
    { path: ['endsAt'], error: translate('conventionAdmin.endBeforeStart') }
  );
}

/** Returns the cents in typed dollars, such as "35" or "12.5", or null for other text. */
export function parsePrice(text) {
  const [, dollars, cents = ''] = PRICE_PATTERN.exec(text) ?? [];
  return dollars ? Number(dollars + cents.padEnd(2, '0')) : null;
}

/** The generated ticket type schema, with `priceCents` typed in dollars. */
export function createTicketTypeSchema() {
  const centsSchema = zTicketTypeInput.shape.priceCents;
  return zTicketTypeInput.extend({
    priceCents: z
      .string()
      .refine((text) => centsSchema.safeParse(parsePrice(text)).success, {
        error: translate('conventionAdmin.invalidPrice', {
          limit: formatMoney(centsSchema.maxValue),
        }),
      })
      .transform(parsePrice),
  });
}

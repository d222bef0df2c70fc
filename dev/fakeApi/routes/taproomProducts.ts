import { findById, Refusal } from '../errors';
import { createPage } from '../paging';
import { defineRoute } from '../router';
import { buildProduct, happyHoursStore, productsStore } from '../state/taproom';
import { createId } from '../store';

function checkAlcoholicFlag({ abv, alcoholic }: { abv: number; alcoholic: boolean }) {
  const message = 'A product above 0.5% ABV must be marked as alcoholic.';
  if (abv > 0.5 && !alcoholic)
    throw new Refusal(422, 'validation_failed', message, { alcoholic: message });
}

export const productRoutes = [
  defineRoute('get', '/venues/{venue_id}/products', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    const products = read(productsStore).filter(
      ({ archived }) => archived === Boolean(query.archived),
    );
    return createPage(
      products.map((product) => buildProduct(read, product)),
      query,
    );
  }),

  defineRoute('post', '/venues/{venue_id}/products', ({ path, body, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    checkAlcoholicFlag(body);
    const product = {
      color: null,
      ...body,
      id: createId('product'),
      venueId: path.venue_id,
      archived: false,
    };
    read(productsStore).push(product);
    return buildProduct(read, product);
  }),

  defineRoute('get', '/products/{product_id}', ({ path, read }) =>
    buildProduct(read, findById(read(productsStore), path.product_id)),
  ),

  defineRoute('patch', '/products/{product_id}', ({ path, body, read }) => {
    const product = findById(read(productsStore), path.product_id);
    if (body.archived && buildProduct(read, product).onTap)
      throw new Refusal(409, 'invalid_state', 'This product is on tap.');
    checkAlcoholicFlag({ ...product, ...body });
    return buildProduct(read, Object.assign(product, body));
  }),
];

export const happyHourRoutes = [
  defineRoute('get', '/venues/{venue_id}/happy-hours', ({ path, query, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    return createPage(read(happyHoursStore), query);
  }),

  defineRoute('post', '/venues/{venue_id}/happy-hours', ({ path, body, read, requireStaff }) => {
    requireStaff(path.venue_id, 'manager');
    const happyHour = {
      productIds: null,
      ...body,
      id: createId('happy-hour'),
      venueId: path.venue_id,
      activeUntil: null,
    };
    read(happyHoursStore).push(happyHour);
    return happyHour;
  }),

  defineRoute('get', '/happy-hours/{happy_hour_id}', ({ path, read }) =>
    findById(read(happyHoursStore), path.happy_hour_id),
  ),

  defineRoute('patch', '/happy-hours/{happy_hour_id}', ({ path, body, read }) =>
    Object.assign(findById(read(happyHoursStore), path.happy_hour_id), body),
  ),

  defineRoute('delete', '/happy-hours/{happy_hour_id}', ({ path, read }) => {
    const happyHours = read(happyHoursStore);
    happyHours.splice(happyHours.indexOf(findById(happyHours, path.happy_hour_id)), 1);
  }),
];

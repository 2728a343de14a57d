/** The first key elements of the queries that a live event invalidates. */
export const FAVOURITES_KEY = 'user-favourites';
export const ORDERS_KEY = 'user-orders';

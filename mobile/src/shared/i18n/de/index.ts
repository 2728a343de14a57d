import { account } from './account';
import { common } from './common';
import { compare } from './compare';
import { detail } from './detail';
import { favourites } from './favourites';
import { filters } from './filters';
import { listing } from './listing';
import { map } from './map';
import { orders } from './orders';
import { search } from './search';

export const de = {
  account,
  common,
  compare,
  detail,
  favourites,
  filters,
  listing,
  map,
  orders,
  search,
};

import { isInGermany } from './germany';

it.each([
  ['Kassel', [9.49, 51.31]],
  ['Görlitz', [14.99, 51.15]],
  ['Westerland', [8.31, 54.91]],
  ['Konstanz', [9.18, 47.66]],
])('counts %s as Germany', (_name, position) => {
  expect(isInGermany(position)).toBe(true);
});

it.each([
  ['Prague', [14.42, 50.08]],
  ['Metz', [6.18, 49.12]],
  ['Cupertino', [-122.03, 37.32]],
])('counts %s as abroad', (_name, position) => {
  expect(isInGermany(position)).toBe(false);
});

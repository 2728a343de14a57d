export function OrderEffects(): null {
  return null;
}

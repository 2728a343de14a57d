/** Joins the known `parts` into a line such as "Dortmund · 4,8 km". */
export function joinParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

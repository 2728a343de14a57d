import { escapeUTF8 } from 'entities/escape';

export interface Markup {
  source: string;
}

type Content = string | number | Markup | null | Content[];

function serializeContent(content: Content = null): string {
  if (content === null) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return typeof content === 'object' ? content.source : escapeUTF8(String(content));
}

/** A template tag that escapes every value, except for the results of this tag. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeContent(contents[index]));
  return { source: parts.join('') };
}

import Handlebars from 'handlebars';

export type Template = (values: object) => string;

/** Escapes every value for HTML, and throws when a value is missing. */
export function compileHtmlTemplate(source: string): Template {
  return Handlebars.compile(source, { strict: true });
}

/** For text/plain output: escapes nothing, and throws when a value is missing. */
export function compileTextTemplate(source: string): Template {
  return Handlebars.compile(source, { strict: true, noEscape: true });
}

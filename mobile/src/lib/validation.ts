import type { TFunction } from 'i18next';
import { z } from 'zod';

/** The server trims text before it validates it, which OpenAPI cannot express. */
export function trimBefore<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>, string> {
  return z.preprocess((text: string) => text.trim(), schema);
}

export function getValidationMessage(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '') return t('validation.required');
  switch (issue.code) {
    case 'too_small':
      return t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
        limit: Number(issue.minimum),
      });
    case 'too_big':
      return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', {
        limit: Number(issue.maximum),
      });
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    case 'invalid_type':
      return t(issue.expected === 'number' ? 'validation.number' : 'validation.required');
    default:
      return t('validation.invalid');
  }
}

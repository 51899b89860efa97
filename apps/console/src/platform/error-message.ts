import { refusalOf, UnreachableError } from '@icc/api';
import { parse, type Validator, type Violation } from '@icc/domain';
import { t } from 'i18next';

function violationMessage({ rule, limit }: Partial<Violation>): string {
  if (limit !== undefined && (rule === 'min' || rule === 'max'))
    return t(`rules.${rule}`, { limit });
  if (rule === 'email' || rule === 'emailCode') return t(`rules.${rule}`);
  const isMissing = ['required', 'filled', 'optionality', 'nullable'].includes(rule ?? '');
  return t(isMissing ? 'rules.required' : 'rules.invalid');
}

/** The message to show beside a field, or null where its value keeps every rule. */
export function problemWith(schema: Validator<unknown>, value: unknown): string | null {
  const parsed = parse(schema, value);
  return parsed.ok ? null : violationMessage(parsed.violation);
}

/** What went wrong and what to do next, in the teacher's language. */
export function errorMessage(error: unknown): string {
  const refusal = refusalOf(error);
  if (!refusal) return t(error instanceof UnreachableError ? 'unreachable' : 'unexpected');

  const { code, data } = refusal;
  switch (code) {
    case 'INVALID_INPUT':
      return violationMessage(data);
    case 'LIMIT_REACHED':
    case 'TOO_LONG':
    case 'TOO_MANY_PIXELS':
      return t(`refusals.${code}`, { limit: data.limit ?? 0 });
    case 'TOO_LARGE':
      return t('refusals.TOO_LARGE', { megabytes: Math.round((data.limit ?? 0) / 2 ** 20) });
    case 'TOO_MANY_TRIES':
      return t('refusals.TOO_MANY_TRIES', { count: Math.ceil((data.retryAfterSeconds ?? 1) / 60) });
    case 'ASSISTANT_FAILED':
      return t(`assistant:failures.${data.reason ?? 'unreachable'}`);
    default:
      return t(`refusals.${code}`);
  }
}

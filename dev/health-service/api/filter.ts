import * as z from 'zod';
import { createApiError } from './errors';

type LiteralKind = 'date' | 'civil' | 'instant';

/** The filterable members of a data type, each with the kind of literal that it takes. */
export type FilterFields = Record<string, LiteralKind>;

/** A half-open range. Civil bounds are wall-clock times expressed as UTC instants. */
export interface TimeFilter {
  isCivil: boolean;
  start: number;
  end: number;
}

const RESTRICTION_PATTERN = /^([\w.]+)\s*([<>=!]+)\s*"([^"]*)"$/;
const dateSchema = z.iso.date();
const instantSchema = z.iso.datetime({ offset: true });

function createFilterError(cause: string, description: string) {
  const detailedReasons = `INVALID_DATA_POINT_FILTER_${cause}`;
  return createApiError(400, `Invalid data point filter: ${detailedReasons}.`, {
    reason: 'INVALID_DATA_POINT_FILTER',
    metadata: { detailedReasons },
    violation: { field: 'filter', description },
  });
}

function parseLiteral(literal: string, kind: LiteralKind): number {
  if (kind !== 'instant' && dateSchema.safeParse(literal).success) return Date.parse(literal);
  const timestamp = kind === 'civil' ? `${literal}Z` : literal;
  if (kind !== 'date' && instantSchema.safeParse(timestamp).success) return Date.parse(timestamp);
  throw createFilterError('TIME_FORMAT', `"${literal}" is not a valid ${kind} literal.`);
}

function parseRestriction(text: string, dataType: string, fields: FilterFields) {
  const [, member, operator, literal = ''] = RESTRICTION_PATTERN.exec(text) ?? [];
  if (!member) throw createFilterError('SYNTAX', `Cannot parse restriction: ${text}`);
  const prefix = dataType.replaceAll('-', '_');
  const kind = Object.entries(fields).find(([name]) => member === `${prefix}.${name}`)?.[1];
  if (!kind) {
    throw createFilterError(
      'DATA_TYPE_MEMBER',
      `Member '${member}' is not supported for filtering.`,
    );
  }
  if (operator !== '>=' && operator !== '<') {
    throw createFilterError('RESTRICTION_COMPARATOR', `Comparator ${operator} is not supported.`);
  }
  return { kind, operator, time: parseLiteral(literal, kind) };
}

/** Parses `F >= "a" AND F < "b"`. Either bound, or the whole filter, may be absent. */
export function parseFilter(text: string, dataType: string, fields: FilterFields): TimeFilter {
  const parts = text === '' ? [] : text.trim().split(/\s+AND\s+/);
  const restrictions = parts.map((part) => parseRestriction(part, dataType, fields));
  if (new Set(restrictions.map(({ operator }) => operator)).size < restrictions.length) {
    throw createFilterError('EXPRESSION_STRUCTURE', 'Each bound may appear only once.');
  }
  if (new Set(restrictions.map(({ kind }) => kind)).size > 1) {
    throw createFilterError('MIXED_TIME_RESTRICTIONS', 'Civil and physical times cannot be mixed.');
  }
  const start = restrictions.find(({ operator }) => operator === '>=')?.time ?? -Infinity;
  const end = restrictions.find(({ operator }) => operator === '<')?.time ?? Infinity;
  if (start >= end) throw createFilterError('TIME_RANGE', 'The start must be before the end.');
  return { isCivil: restrictions[0]?.kind !== 'instant', start, end };
}

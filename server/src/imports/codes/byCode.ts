import type {CategoryId} from '@village/contract/directory/categories';

type Codes = Partial<Record<CategoryId, string>>;

export function byCode(codes: Codes): Map<string, CategoryId> {
  return new Map(
    Object.entries(codes).flatMap(([category, list]) =>
      list.split(/\s+/).map(code => [code, category as CategoryId]),
    ),
  );
}

export function byLongestStart(
  codes: Map<string, CategoryId>,
  code: string,
): CategoryId | undefined {
  return code
    ? (codes.get(code) ?? byLongestStart(codes, code.slice(0, -1)))
    : undefined;
}

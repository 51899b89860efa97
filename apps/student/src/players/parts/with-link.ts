import type { Links } from '@icc/domain';

/** The answer with an item put on a target, or taken back by null. */
export function withLink(answer: Links | null, itemId: string, targetId: string | null): Links {
  const others = answer?.links.filter((link) => link.itemId !== itemId) ?? [];
  return { links: targetId === null ? others : [...others, { itemId, targetId }] };
}

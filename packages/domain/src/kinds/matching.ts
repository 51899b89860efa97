import { newItem } from '../content/cue';
import { problemsWhere } from '../content/problems';
import { shuffled } from '../random';
import { defineKind } from './kind';
import { links, type Links } from './markers/links';

const withEachTargetOnce = (given: Links): Links => ({
  links: given.links.filter(
    (link) => link === given.links.find(({ targetId }) => targetId === link.targetId),
  ),
});

/** Each item has one partner among the targets. Targets that are left over are decoys. */
export const matching = defineKind(links.schemas, {
  needsPrompt: false,

  blank() {
    const pairs = Array.from({ length: 3 }, () => ({ item: newItem(), target: newItem() }));
    return {
      question: {
        items: pairs.map(({ item }) => item),
        targets: pairs.map(({ target }) => target),
      },
      key: { links: pairs.map(({ item, target }) => ({ itemId: item.id, targetId: target.id })) },
    };
  },

  problems: ({ question, key }) =>
    problemsWhere(links.faults({ question, key: withEachTargetOnce(key) })),

  disguise: ({ question: { items, targets }, key }, random) =>
    links.disguise({ question: { items, targets: shuffled(targets, random) }, key }, random),

  isComplete: links.isComplete,
  mark: (content, answer) => links.mark(content, withEachTargetOnce(answer)),
  solution: ({ key }) => key,
  summarise: links.summarise,
});

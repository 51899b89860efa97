import { isEmptyCue, newItem } from '../content/cue';
import { problemsWhere } from '../content/problems';
import { defineKind } from './kind';
import { hasTwins } from './markers/items';
import { links } from './markers/links';

/** The targets are groups. They keep the teacher's order, and take any number of items. */
export const sorting = defineKind(links.schemas, {
  needsPrompt: false,
  blank: () => ({ question: { items: [], targets: [newItem(), newItem()] }, key: { links: [] } }),

  problems(content) {
    const { targets } = content.question;
    return problemsWhere({
      tooFewGroups: targets.length < 2,
      sameChoices: hasTwins(targets.filter((group) => !isEmptyCue(group))),
      ...links.faults(content),
    });
  },

  disguise: links.disguise,
  isComplete: links.isComplete,
  mark: links.mark,
  solution: ({ key }) => key,
  summarise: links.summarise,
});

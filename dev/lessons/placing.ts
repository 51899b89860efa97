import { linksFrom, reorderingFrom, suggestDecoys, wordBuildingFrom } from '@icc/domain';
import { exercise, toCue, toItem, type Shown } from './exercise';

type Group = [target: Shown, items: Shown[]];

const linked = (groups: Group[]) =>
  linksFrom(groups.map(([target, items]) => [toCue(target), items.map(toCue)]));

export const match = (prompt: Shown, pairs: [Shown, Shown][]) =>
  exercise('matching', prompt, linked(pairs.map(([item, partner]) => [partner, [item]])));

export const sortInto = (prompt: Shown, groups: Group[]) =>
  exercise('sorting', prompt, linked(groups));

export const orderWords = (prompt: Shown, sentence: string) =>
  exercise('reordering', prompt, reorderingFrom(sentence));

export function orderLines(prompt: Shown, lines: Shown[]) {
  const tiles = lines.map(toItem);
  return exercise('reordering', prompt, {
    question: { layout: 'list', tiles },
    key: { order: tiles.map(({ id }) => id), sentence: '' },
  });
}

export const buildWord = (prompt: Shown, word: string) =>
  exercise('wordBuilding', prompt, wordBuildingFrom({ word, decoys: suggestDecoys(word) }));

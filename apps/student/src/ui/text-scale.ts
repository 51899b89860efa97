import { createContext } from 'react';
import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { readTextScale } from '../device/text-scale';

/** A limit on the growth of all the text inside it. */
export const MostTextScale = createContext(Infinity);

/** What is pinned grows no more than this, as the system's bars do, to leave room for the page. */
export const PINNED_TEXT_SCALE = 1.3;

/** The window's width, in points of usual text, below which a long word fills a line. */
const CRAMPED_WIDTH = 250;

const isCramped = () => Dimensions.get('window').width / readTextScale() < CRAMPED_WIDTH;

export const useTextScale = create(readTextScale);

/** True where text is so large that ornaments must give way, and neighbours stack. */
export const useIsCramped = create(isCramped);

Dimensions.addEventListener('change', () => {
  useTextScale.setState(readTextScale());
  useIsCramped.setState(isCramped());
});

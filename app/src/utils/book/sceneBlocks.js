import { setScene } from '@wingcall/rules/book/setScene.js';
import { memoByIdentity } from '../tableViews.js';

/** A page's blocks, set once for each version of its row. */
export const blocksOf = memoByIdentity((page) => setScene(page.text));
